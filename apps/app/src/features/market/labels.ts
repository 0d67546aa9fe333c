import { CONDITION_NAMES, type ListingCard, type ListingKind } from '@fieldday/core';

export const KIND_NAMES: Record<ListingKind, string> = {
  used_item: 'Used item',
  product: 'Product',
  service: 'Service',
  program: 'Programme',
};

export function statusOf({ status, kind }: ListingCard): string | undefined {
  return {
    active: undefined,
    draft: 'Draft',
    reserved: 'Reserved',
    sold: kind === 'product' ? 'Sold out' : 'Sold',
    removed: 'Removed',
  }[status];
}

export const factsOf = ({ kind, condition, size, brand }: ListingCard): string[] =>
  [
    kind === 'service' || kind === 'program' ? KIND_NAMES[kind] : condition && CONDITION_NAMES[condition],
    size,
    brand,
  ].flatMap((fact) => fact || []);
