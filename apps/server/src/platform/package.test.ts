import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { version } from './package';

const read = (path) => JSON.parse(readFileSync(new URL(`../../../../${path}`, import.meta.url), 'utf8'));

test("the root package, which is what gets installed, has the server's version and dependencies", () => {
  expect(read('package.json').version).toBe(version);
  const { dependencies } = read('apps/server/package.json');
  const misplaced = Object.keys(dependencies).filter((name) => !name.startsWith('@fieldday/'));
  expect(misplaced, "Move these to the root's dependencies").toEqual([]);
});
