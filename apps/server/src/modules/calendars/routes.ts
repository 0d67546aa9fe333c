import { contract } from '@fieldday/core';
import { type Endpoint, ok, read, write, writeDirect } from '../../platform/http/endpoint';
import { feedFile, listFeeds, makeFeed, revokeFeed } from './feeds';
import { importFixtures, previewFixtures } from './fixtures/import';

const { calendars } = contract;

export const endpoints: Endpoint[] = [
  read(calendars.feeds, async (ctx, { viewer }) => ({ items: await listFeeds(ctx, viewer.id), next: null })),
  write(calendars.makeFeed, (tx, { viewer, body }) => makeFeed(tx, viewer.id, body)),
  write(calendars.revokeFeed, (tx, { viewer, params }) => revokeFeed(tx, viewer.id, params.id).then(ok)),
  read(calendars.feedFile, async (ctx, { params }) => ({
    content: await feedFile(ctx, params.token),
    headers: { 'x-robots-tag': 'noindex' },
  })),
  writeDirect(calendars.previewFixtures, async (ctx, { viewer, params, query, body }) => ({
    items: await previewFixtures(ctx, viewer.id, params.id, query, body),
  })),
  writeDirect(calendars.importFixtures, async (ctx, { viewer, params, query, body }) => ({
    items: await importFixtures(ctx, viewer.id, params.id, query, body),
  })),
];
