import { expect, test } from 'vitest';
import { buildReturnUrl } from './relay';

test('only the state and the code reach the app', () => {
  const parameters = { state: 's', code: 'c', id_token: 'secret', user: '{"email":"a@b.mx"}' };
  expect(buildReturnUrl(parameters)).toBe('alcorte://oauth?state=s&code=c');
});

test('a provider’s error is forwarded', () => {
  expect(buildReturnUrl({ state: 's', error: 'access_denied' })).toBe(
    'alcorte://oauth?state=s&error=access_denied',
  );
});

test('parameters are encoded', () => {
  expect(buildReturnUrl({ state: 'a&b', code: '4/c#' })).toBe(
    'alcorte://oauth?state=a%26b&code=4%2Fc%23',
  );
});

test.each([undefined, {}, { code: 'c' }, { state: ['a', 'b'], code: 'c' }])(
  '%j is an invalid request',
  (parameters) => {
    expect(buildReturnUrl(parameters)).toBe('alcorte://oauth?error=invalid_request');
  },
);
