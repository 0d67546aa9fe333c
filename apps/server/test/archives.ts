import { contract } from '@fieldday/core';
import { expect } from 'vitest';
import { zipOf } from './tracks';
import { allPages } from './world';

const { imports } = contract;

/** Sends a zip of these files, and waits for its import to finish. */
export async function importArchive(person, files) {
  const { id } = await person.call(imports.archive, {
    query: { filename: 'export.zip' },
    body: zipOf(files),
  });
  await expect
    .poll(async () => (await person.call(imports.list)).items[0].status, { timeout: 20_000 })
    .toBe('finished');
  return {
    ...(await person.call(imports.list)).items[0],
    results: await allPages(person, imports.results, { params: { id } }),
  };
}
