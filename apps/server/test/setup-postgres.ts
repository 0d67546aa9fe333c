import { startPostgres } from '../../../scripts/postgres.mjs';
import makeScratch from './setup-embedded';

export default async function setup(project) {
  const postgres = await startPostgres({ fsync: 'off' });
  if (!postgres) throw new Error('These tests need Postgres with PostGIS to be installed.');
  project.provide('postgresUrl', postgres.url);
  const removeScratch = makeScratch(project);
  return () => {
    postgres.stop();
    removeScratch();
  };
}
