import { contract } from '@fieldday/core';
import { read, write } from '../../platform/http/endpoint';
import { timeZoneAt, townAt } from './towns';
import { saveVenue } from './venues';

export const endpoints = [
  read(contract.places.locate, async (_ctx, { query }) => ({
    ...townAt(query),
    timeZone: timeZoneAt(query),
  })),
  write(contract.places.saveVenue, (tx, { viewer, body }) => saveVenue(tx, viewer.id, body)),
];
