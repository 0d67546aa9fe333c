import {
  CURRENCIES,
  type Currency,
  currencyOfRegion,
  decimalsOf,
  formatMoney,
  roundTo,
} from '@fieldday/core';
import type { ReactNode } from 'react';
import { NumberInput, type NumberInputProps } from './number-input';
import { Select } from './select';
import { useFormat } from './use-format';

export function useMoney(): (cents: number, currency: Currency) => string {
  const { locale } = useFormat().region;
  return (cents, currency) => formatMoney(cents, currency, locale);
}

export const useRegionCode = (): string => useFormat().region.locale.split('-')[1] ?? '';

export const useOwnCurrency = (): Currency => currencyOfRegion(useRegionCode());

/** Its value is in the currency's minor unit. */
export function MoneyInput({
  currency,
  ...input
}: Omit<NumberInputProps, 'unit' | 'decimals'> & { currency: Currency }): ReactNode {
  const decimals = decimalsOf(currency);
  return (
    <NumberInput {...input} grouped decimals={decimals} unit={{ name: currency, size: 10 ** decimals }} />
  );
}

const OPTIONS = Object.fromEntries(CURRENCIES.map((code) => [code, code])) as Record<Currency, string>;

export const CurrencySelect = (props: {
  label: string;
  value: Currency;
  onChange(currency: Currency): void;
}): ReactNode => <Select {...props} icon="cash" options={OPTIONS} />;

/** Keeps the number that was typed when its currency changes. */
export const inCurrency = (cents: number, from: Currency, to: Currency): number =>
  roundTo(cents * 10 ** (decimalsOf(to) - decimalsOf(from)), 6);
