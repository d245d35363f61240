import { wrapDetails } from './wrapDetails';

it('replaces the separator nearest to the middle with a line break', () => {
  expect(wrapDetails('Router · Trusted · in the last scan')).toBe(
    'Router · Trusted\nin the last scan',
  );
});

it('binds a count to its noun', () => {
  expect(wrapDetails('5 warnings · 8 inconclusive')).toBe('5\u00a0warnings\n8\u00a0inconclusive');
});

it('returns text without a separator unchanged', () => {
  expect(wrapDetails('Likely a phone')).toBe('Likely a phone');
});
