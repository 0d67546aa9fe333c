import { contract } from '@fieldday/core';
import { spreadsheet } from '../../../platform/http/downloads';
import { type Endpoint, read, writeDirect } from '../../../platform/http/endpoint';
import { rosterTable } from './export';
import { importRoster, previewRoster } from './import';

const { rosterFiles } = contract;

export const fileEndpoints: Endpoint[] = [
  writeDirect(rosterFiles.preview, (ctx, { viewer, params, query, body }) =>
    previewRoster(ctx, viewer.id, params.id, body, query),
  ),
  writeDirect(rosterFiles.import, (ctx, { viewer, params, query, body }) =>
    importRoster(ctx, viewer.id, params.id, body, query),
  ),
  read(rosterFiles.export, async (ctx, { viewer, params }) =>
    spreadsheet('roster.csv', await rosterTable(ctx, viewer.id, params.id)),
  ),
];
