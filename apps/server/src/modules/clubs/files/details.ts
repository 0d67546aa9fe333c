import { memberContact, ROSTER_FIELDS } from '@fieldday/core';

/** What a file can say about a person in words. */
export const DETAILS = ['name', ...memberContact.keyof().options] as const;

export type Details = Record<(typeof DETAILS)[number], string>;

export const labelOf = (detail: keyof Details): string =>
  detail === 'name' ? 'Name' : ROSTER_FIELDS[detail];
