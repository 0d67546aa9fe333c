import { appendFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** For this p, steps of 1/p and 1/p² spread points evenly over a square. */
const PLASTIC = 1.324717957244746;

/** Tests share one server, so each person lives at a spot of their own: of 500, no two are within 70 km. */
export function somewhere() {
  const [file, ticket] = [join(process.env.E2E_DATA_DIR, 'spots'), `${Math.random()}`];
  appendFileSync(file, `${ticket}\n`);
  const n = readFileSync(file, 'utf8').split('\n').indexOf(ticket);
  return { lat: 52 + ((n / PLASTIC) % 1) * 15, lng: 60 + ((n / PLASTIC ** 2) % 1) * 70 };
}
