import { dictionary } from '@zxcvbn-ts/language-common';

const LEAKED = new Set(dictionary['passwords-common']);

// The list leaves out what its own library finds by pattern.
const REPEATED = /^(.{1,4})\1+$/su;
const RUNS = ['01234567890123456789', 'abcdefghijklmnopqrstuvwxyz', 'qwertyuiopasdfghjklzxcvbnm'].flatMap(
  (run) => [run, [...run].reverse().join('')],
);
const OWN_NAME = /^\P{L}*field ?day\P{L}*$/u;

/** Whether a password is among the first that a guesser would try, in any letter case. */
export function isCommon(password: string): boolean {
  const text = password.toLowerCase();
  return (
    LEAKED.has(text) || REPEATED.test(text) || OWN_NAME.test(text) || RUNS.some((run) => run.includes(text))
  );
}
