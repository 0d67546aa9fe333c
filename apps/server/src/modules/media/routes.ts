import { contract } from '@fieldday/core';
import { type Endpoint, read, write, writeDirect } from '../../platform/http/endpoint';
import { checkSignature, mediaKeyOf } from './addresses';
import { download, type MediaGuards } from './download';
import { receiveUpload, startUpload } from './upload';

export const endpoints = (guards: MediaGuards): Endpoint[] => [
  write(contract.media.startUpload, (tx, { viewer, body }) => startUpload(tx, viewer.id, body.type)),

  writeDirect(contract.media.upload, (ctx, { params, query, body }) => {
    checkSignature(ctx, 'upload', mediaKeyOf(params), query);
    return receiveUpload(ctx, mediaKeyOf(params), body);
  }),

  read(contract.media.download, (ctx, { params, query, range }) => {
    const key = mediaKeyOf(params);
    if (query.for === undefined)
      return download(ctx, guards, { key, size: 'thumb', reader: undefined, range });
    checkSignature(ctx, `download for ${query.for}`, key, query);
    return download(ctx, guards, { key, size: query.size, reader: query.for, range });
  }),
];
