import { invalid, searchKey } from '@fieldday/core';

const textOf = (value: unknown): string =>
  typeof value === 'string'
    ? value
    : Object.values(value ?? {})
        .map(textOf)
        .join(' ');

/** Refuses a body whose `fields` hold a banned word or phrase: whole words, whatever their case or accents. */
export function wordFilter(
  bannedWords: string[],
  fields: readonly string[] = [],
): (body: unknown) => unknown {
  const banned = fields.length > 0 ? bannedWords.map(searchKey).filter(Boolean) : [];
  if (banned.length === 0) return (body) => body;
  return (body) => {
    for (const field of fields) {
      const words = ` ${searchKey(
        textOf((body as Record<string, unknown>)[field])
          .replace(/\p{Cf}/gu, '')
          .replace(/\.(?=\p{L}{2})/gu, ' '),
      )} `;
      const found = banned.find((word) => words.includes(` ${word} `));
      if (found) throw invalid({ [field]: `“${found}” isn't allowed here.` });
    }
    return body;
  };
}
