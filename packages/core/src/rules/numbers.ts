/** What `parseDecimal` gives for "1,500" or "1.500" when nothing says which mark this is. */
export const AMBIGUOUS = 'ambiguous';

/**
 * A number as people type it: with a decimal point or comma, and perhaps with thousands set apart.
 * `decimalMark` settles a lone mark before exactly three digits.
 */
export function parseDecimal(typed: string, decimalMark?: '.' | ','): number | typeof AMBIGUOUS | undefined {
  const text = typed.replace(/[\s'’]/g, '');
  const lone = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(text)?.[1];
  if (lone && !decimalMark) return AMBIGUOUS;
  if (lone && lone !== decimalMark) return Number(text.replace(lone, ''));
  if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return Number(text.replace(',', '.'));
  if (/^\d{1,3}(,\d{3})+(\.\d*)?$/.test(text)) return Number(text.replaceAll(',', ''));
  if (/^\d{1,3}(\.\d{3})+(,\d*)?$/.test(text)) return Number(text.replaceAll('.', '').replace(',', '.'));
  return undefined;
}

export function roundTo(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

export const sumOf = <Item>(
  items: readonly Item[],
  value: (item: Item) => number | null | undefined,
): number => items.reduce((sum, item) => sum + (value(item) ?? 0), 0);

export const METRES_PER_MILE = 1609.344;
export const KG_PER_POUND = 0.45359237;
