import { contract } from '@fieldday/core';
import { strFromU8, unzipSync } from 'fflate';
import { PASSWORD } from './world';

/** The files of a person's export, by name. */
export async function exportOf(person) {
  const { url } = await person.call(contract.privacy.exportLink, { body: { password: PASSWORD } });
  return unzipSync(new Uint8Array(await (await fetch(url)).arrayBuffer()));
}

export const exportedText = async (person) => strFromU8((await exportOf(person))['fieldday.json']);
