import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../test/databases';
import { refusal } from '../../test/world';
import { orRefusal } from './refusals';
import { workerPool } from './workers';

const TASKS = `
export function hoard(megabytes) {
  const held = Array.from({ length: megabytes * 16 }, () => new Array(8192).fill(0.5));
  return { result: held.length / 16 };
}
export function spin() {
  for (;;);
}`;

function poolOf(...limits) {
  const file = join(scratchFolder(), 'tasks.mjs');
  writeFileSync(file, TASKS);
  return workerPool(file, ...limits);
}

test("work that passes a worker's memory is refused, and the next is done", async () => {
  const inWorker = poolOf(32);
  expect(await refusal(orRefusal(inWorker('hoard', 200)))).toMatchObject({ status: 413 });
  expect(await orRefusal(inWorker('hoard', 4))).toBe(4);
});

test("work that passes a worker's time is refused", async () => {
  expect(await refusal(orRefusal(poolOf(32, 300)('spin')))).toMatchObject({ status: 413 });
});
