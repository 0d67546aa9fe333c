import { contract } from '@fieldday/core';
import { BERLIN } from './berlin';

export const wish = (person, fields = {}) =>
  person.call(contract.wishes.create, { body: { sport: 'padel', ...BERLIN, radiusM: 5000, ...fields } });
