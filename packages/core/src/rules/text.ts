import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

const INVISIBLE = /^[\s\p{Cf}\p{M}\u115f\u1160\u2800\u3164]*$/u;

/** Characters as a reader counts them: a flag or a family emoji is one, and blank text is none. */
export function visibleLength(text: string): number {
  return INVISIBLE.test(text) ? 0 : countGraphemes(text);
}

/** Letters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};

/** The form in which names are compared: no case, accents or punctuation, single spaces. */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘ʻʼ`.]/g, '')
    .replace(/[ßæœøłđðþıħς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
}

/** The start of a text on one line, cut between visible characters, and small enough to travel in a push. */
export function excerptOf(text: string, length = 100): string {
  let excerpt = '';
  for (const character of splitGraphemes(text.replace(/\s+/g, ' ').trim())) {
    if (excerpt.length + character.length > length) return `${excerpt.trimEnd()}…`;
    excerpt += character;
  }
  return excerpt;
}
