import { expect, test } from 'vitest';
import { findLinks } from './find-links';

test.each([
  ['Route: https://example.org/r?a=1&b=2#top.', ['https://example.org/r?a=1&b=2#top']],
  [
    '(see http://example.org/a), then HTTPS://example.org/b!',
    ['http://example.org/a', 'HTTPS://example.org/b'],
  ],
  ['https://example.org/wiki/Squash_(sport)', ['https://example.org/wiki/Squash_(sport)']],
  [
    '„https://example.org/läufe“\nhttps://example.org/@ada',
    ['https://example.org/läufe', 'https://example.org/@ada'],
  ],
  ['<a href="https://example.org">here</a>', ['https://example.org']],
  ['https://example.org/\u202egro.elpmaxe', ['https://example.org/']],
  ['javascript:alert(1) fieldday://app/map example.org https:// https://...', []],
])('the links in %j are found, and nothing of the text is lost', (text, links) => {
  const pieces = findLinks(text);
  expect(pieces.filter(({ link }) => link).map((piece) => piece.text)).toEqual(links);
  expect(pieces.map((piece) => piece.text).join('')).toBe(text);
});
