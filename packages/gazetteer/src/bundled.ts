import { createGazetteer, type Gazetteer } from './gazetteer';

let gazetteer: Gazetteer | undefined;

/** The larger towns. On the web they are a download of their own, which a later call retries. */
export async function loadBundledGazetteer(): Promise<Gazetteer> {
  const { default: towns } = await import('@fieldday/gazetteer/data/larger-towns');
  gazetteer ??= createGazetteer(towns);
  return gazetteer;
}
