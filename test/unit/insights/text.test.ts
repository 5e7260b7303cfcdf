import { INSIGHT_KINDS } from '@alcorte/domain/entities/advice';
import { NEW_USER } from '@alcorte/domain/entities/user';
import { describeInsight } from '@alcorte/domain/insights/text/describeInsight';
import { LANGUAGES } from '@alcorte/domain/text';
import { describe, expect, test } from 'vitest';
import { buildPushMessage } from '../../../functions/src/advice/pushMessage';
import { SAMPLE_FACTS } from '../../support/insightFacts';

function buildInsight(kind, factFields = {}) {
  const facts = { ...SAMPLE_FACTS.find((sample) => sample.kind === kind), ...factFields };
  return { id: 'insight', value: '1234.50', facts };
}

describe.each(LANGUAGES)('in %s', (language) => {
  const user = { ...NEW_USER, language };

  test.each(INSIGHT_KINDS)('the text of %s quotes its peso value', (kind) => {
    const { title, body, recommendation } = describeInsight(buildInsight(kind), user);
    expect([title, body, recommendation].join(' ')).toMatch(/\$1,23(4\.50|5)/);
  });

  test.each(INSIGHT_KINDS)('the default notification of %s has no figure or name', (kind) => {
    const { title, body } = buildPushMessage(buildInsight(kind), user);
    expect(`${title} ${body}`).not.toMatch(/[\d$]|BBVA|Walmart|Netflix|Starbucks|Comida|Food/);
  });
});

test('a notification names the merchant and the amount once the user opts in', () => {
  const { title } = buildPushMessage(buildInsight('price-rise'), {
    ...NEW_USER,
    notifyWithDetails: true,
  });
  expect(title).toBe('Netflix subió a $279');
});

test('a merchant’s name is never interpreted', () => {
  const merchant = '{{value}} $& <b>%s</b>';
  expect(describeInsight(buildInsight('price-rise', { merchant }), NEW_USER).title).toBe(
    `${merchant} subió a $279`,
  );
});

test('pesos are labelled when the display currency is another', () => {
  const { title } = describeInsight(buildInsight('price-rise'), {
    language: 'en',
    displayCurrency: 'USD',
  });
  expect(title).toBe('Netflix went up to $279\u00a0MXN');
});
