import { SPORTS, type Sport } from '@fieldday/core';

/** Reverses a store's table. Of the sports that share a type, it gives the most popular. */
export function sportLookup<Type extends number>(
  types: Record<Sport, Type>,
  kindred: Partial<Record<Type, Sport>>,
): (type: Type) => Sport {
  return (type) => {
    if (type === types.other) return 'other';
    return SPORTS.find((sport) => types[sport] === type) ?? kindred[type] ?? 'other';
  };
}
