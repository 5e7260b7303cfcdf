import { expect, test } from 'vitest';
import { BANK_LAYOUTS, INVENTED_LAYOUTS } from '../../../dev/samples/statements/layouts';
import { selectRows } from '../../../dev/samples/statements/values';
import { createFixture, listReadingErrors, readFixture } from '../../support/statementFixture';

async function listErrors(layout, editSpec = (spec) => spec) {
  const original = createFixture(layout);
  const fixture = { ...original, spec: editSpec(original.spec) };
  return listReadingErrors(await readFixture(fixture), fixture);
}

const keepOneRow = (kind) => (spec) => ({ ...spec, rows: selectRows(spec.rows, kind).slice(0, 1) });

test.each(['BBVA_UNIVERSAL_CARD', 'OPENBANK_UNIVERSAL_CARD', 'AMEX_CARD', 'LIVERPOOL_CARD'])(
  'reads a refund that is the only row of %s',
  async (name) => {
    expect(await listErrors(BANK_LAYOUTS[name], keepOneRow('refund'))).toEqual([]);
  },
);

test('reads a card whose only row has no sign', async () => {
  expect(await listErrors(BANK_LAYOUTS.NU_OLD_CARD, keepOneRow('purchase'))).toEqual([]);
});

test('reads an account with only spending beside an investment with only interest', async () => {
  expect(await listErrors(BANK_LAYOUTS.SANTANDER_DEBIT, keepOneRow('purchase'))).toEqual([]);
});

test.each(['0.00', '-812.40', '12345678.90'])(
  'reads an account that opens at %s',
  async (openingBalance) => {
    const setOpening = (spec) => ({ ...spec, openingBalance });

    expect(await listErrors(BANK_LAYOUTS.BANORTE_DEBIT, setOpening)).toEqual([]);
  },
);

test('keeps the operation date of a purchase whose branch looks like an instalment', async () => {
  const layout = {
    ...BANK_LAYOUTS.HSBC_UNIVERSAL_CARD,
    wording: { purchase: '{merchant} SUC 10/12' },
  };

  expect(await listErrors(layout)).toEqual([]);
});

test("does not match when a dated notice interrupts a day's rows", async () => {
  const original = INVENTED_LAYOUTS.CARRIED_FORWARD_BALANCES;
  const afterPageBreak = '30 {end:dd/MM} | 140 Continuación de la hoja anterior';
  const body = original.body.map((block) =>
    typeof block === 'string' ? block : { ...block, afterPageBreak },
  );

  const result = await readFixture(createFixture({ ...original, body }, { rowCount: 120 }));

  expect(result).toHaveProperty('check', 'unchecked');
});
