import { startSeaweed } from '../../../scripts/seaweed.mjs';

export default async function setup(project) {
  const { env, stop } = await startSeaweed();
  project.provide('s3', env);
  return stop;
}
