export interface Piece {
  text: string;
  /** Where it starts in the whole text. */
  at: number;
  link: boolean;
}

// Brackets belong to a link only in pairs, and a sentence's closing punctuation never does.
// Invisible marks that reorder text end it, so that it leads where it reads.
const CHARACTER = '[^\\s<>"()“”„«»，。、\\u200b-\\u200f\\u202a-\\u202e\\u2066-\\u2069]';
const PART = `(?:${CHARACTER}|\\(${CHARACTER}*\\))`;
const LINK = new RegExp(`\\b(https?://${PART}*(?![.,;:!?'’…*\\]])${PART})`, 'i');

/** Cuts text into its http(s) links and what lies between them. Joined, the pieces are the text. */
export function findLinks(whole: string): Piece[] {
  let end = 0;
  return whole
    .split(LINK)
    .map((text, index) => {
      end += text.length;
      return { text, at: end - text.length, link: index % 2 === 1 };
    })
    .filter(({ text }) => text !== '');
}
