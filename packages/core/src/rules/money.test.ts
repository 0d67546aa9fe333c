import { expect, test } from 'vitest';
import { currencyOfRegion, formatMoney } from './money';

test.each([
  [1999, 'EUR', 'en-GB', '€19.99'],
  [1999, 'JPY', 'en-GB', 'JP¥1,999'],
  [1999, 'HUF', 'en-GB', 'HUF 19.99'],
  [-123_456, 'EUR', 'en-GB', '-€1,234.56'],
  [123_456, 'EUR', 'en-DE', '€1.234,56'],
  [123_456, 'EUR', 'de-DE', '1.234,56 €'],
])('%i of the minor unit of %s reads in %s as %s', (cents, currency, locale, text) => {
  expect(formatMoney(cents, currency, locale).replace('\u00a0', ' ')).toBe(text);
});

test('a region gets its own currency, and any other the euro', () => {
  expect(['LI', 'JP', 'DE', ''].map(currencyOfRegion)).toEqual(['CHF', 'JPY', 'EUR', 'EUR']);
});
