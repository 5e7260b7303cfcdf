import { put } from '@alcorte/domain/changes';
import { expect, test } from 'vitest';
import { anAccount } from '../../../dev/samples/records';
import { memoryDatabase } from '../../../test/support/memoryDatabase';
import { LocalStore } from '../localStore';
import { readUnsentChanges } from './reconcile';

test('a record queued by an earlier app version is sent with the defaults of newer fields', async () => {
  const database = await memoryDatabase();
  const change = put('accounts', anAccount());
  await new LocalStore(database, 'ana').save([change]);
  await database.transaction((sql) =>
    sql.query(`UPDATE records SET data = json_remove(data, '$.cashTrackedUntil')`),
  );

  const [unsent] = await database.transaction((sql) => readUnsentChanges(sql, 'ana', [change]));
  expect(unsent.fields.cashTrackedUntil).toBeNull();
});
