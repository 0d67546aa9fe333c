/** Each currency's decimals, and the regions where it is the usual one. An amount is a whole number of its minor unit. */
// biome-ignore format: reads as a table
const CURRENCY_FACTS = {
  EUR: [2, ''], GBP: [2, 'GB'], USD: [2, 'US EC PR SV'], AED: [2, 'AE'], ARS: [2, 'AR'], AUD: [2, 'AU'], BRL: [2, 'BR'],
  CAD: [2, 'CA'], CHF: [2, 'CH LI'], CLP: [0, 'CL'], CNY: [2, 'CN'], COP: [2, 'CO'], CZK: [2, 'CZ'], DKK: [2, 'DK'],
  EGP: [2, 'EG'], HKD: [2, 'HK'], HUF: [2, 'HU'], ILS: [2, 'IL'], INR: [2, 'IN'], ISK: [0, 'IS'], JPY: [0, 'JP'],
  KES: [2, 'KE'], KRW: [0, 'KR'], MAD: [2, 'MA'], MXN: [2, 'MX'], MYR: [2, 'MY'], NGN: [2, 'NG'], NOK: [2, 'NO'],
  NZD: [2, 'NZ'], PEN: [2, 'PE'], PHP: [2, 'PH'], PKR: [2, 'PK'], PLN: [2, 'PL'], RON: [2, 'RO'], RSD: [2, 'RS'],
  SAR: [2, 'SA'], SEK: [2, 'SE'], SGD: [2, 'SG'], THB: [2, 'TH'], TRY: [2, 'TR'], TWD: [2, 'TW'], UAH: [2, 'UA'],
  UGX: [0, 'UG'], VND: [0, 'VN'], ZAR: [2, 'ZA'],
} as const;

export type Currency = keyof typeof CURRENCY_FACTS;

export const CURRENCIES = Object.keys(CURRENCY_FACTS) as [Currency, ...Currency[]];

/** 100,000.00 where there are two decimals. */
export const MAX_PRICE_CENTS = 10_000_000;

export const decimalsOf = (currency: Currency): number => CURRENCY_FACTS[currency][0];

export const currencyOfRegion = (region: string): Currency =>
  CURRENCIES.find((currency) => region !== '' && CURRENCY_FACTS[currency][1].split(' ').includes(region)) ??
  'EUR';

const formats = new Map<string, [money: Intl.NumberFormat, plain: Intl.NumberFormat]>();

/** Some locales, such as en-DE, mark a euro's decimals unlike those of every other number. These are the marks that people type. */
export function formatMoney(cents: number, currency: Currency, locale = 'en'): string {
  const [key, digits] = [`${locale} ${currency}`, decimalsOf(currency)];
  const fixed = { minimumFractionDigits: digits, maximumFractionDigits: digits };
  const [money, plain] = formats.get(key) ?? [
    new Intl.NumberFormat(locale, { ...fixed, style: 'currency', currency }),
    new Intl.NumberFormat(locale, fixed),
  ];
  formats.set(key, [money, plain]);
  const amount = cents / 10 ** digits;
  return money.format(amount).replace(/\d(.*\d)?/, plain.format(Math.abs(amount)));
}
