import { dictionary } from '@zxcvbn-ts/language-common';

const LEAKED = new Set(dictionary['passwords-common']);

// The list leaves out what its own library finds by pattern.
const REPEATED = /^(.{1,4})\1+$/su;
const RUNS = ['01234567890123456789', 'abcdefghijklmnopqrstuvwxyz', 'qwertyuiopasdfghjklzxcvbnm'].flatMap(
  (run) => [run, [...run].reverse().join('')],
);

const lettersOf = (text: string): string => text.toLowerCase().replace(/\P{L}/gu, '');

/** Whether a password is among the first that a guesser would try, in any letter case. `ownNames` are this service's. */
export function isCommon(password: string, ownNames: string[]): boolean {
  const text = password.toLowerCase();
  const letters = lettersOf(text);
  return (
    LEAKED.has(text) ||
    REPEATED.test(text) ||
    RUNS.some((run) => run.includes(text)) ||
    (letters.length > 3 && ownNames.map(lettersOf).includes(letters))
  );
}
