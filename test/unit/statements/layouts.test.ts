import { describe, expect, test } from 'vitest';
import { BANK_LAYOUTS, INVENTED_LAYOUTS } from '../../../dev/samples/statements/layouts';
import { DEFAULT_STYLE } from '../../../dev/samples/statements/printStyle';
import { createFixture, listReadingErrors, readFixture } from '../../support/statementFixture';

describe.each([
  ['a declared issuer', BANK_LAYOUTS],
  ['an unknown issuer', INVENTED_LAYOUTS],
])('the layout of %s', (_, layouts) => {
  test.each(Object.keys(layouts))('%s is read exactly', async (name) => {
    const fixture = createFixture(layouts[name], { rowCount: 60 });

    const result = await readFixture(fixture, { style: DEFAULT_STYLE });

    expect(listReadingErrors(result, fixture)).toEqual([]);
  });
});
