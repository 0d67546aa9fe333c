import { contract, notFound } from '@fieldday/core';
import { read, write, writeDirect } from '../../platform/http/endpoint';
import { checkSignature, fileKey, mediaKeyOf } from './addresses';
import { receiveUpload, startUpload } from './upload';

export const endpoints = [
  write(contract.media.startUpload, (tx, { viewer, body }) => startUpload(tx, viewer.id, body.type)),

  writeDirect(contract.media.upload, (ctx, { params, query, body }) => {
    checkSignature(ctx, 'upload', mediaKeyOf(params), query);
    return receiveUpload(ctx, mediaKeyOf(params), body);
  }),

  read(contract.media.download, async (ctx, { params, query }) => {
    checkSignature(ctx, 'download', mediaKeyOf(params), query);
    const file = await ctx.storage.get(fileKey(mediaKeyOf(params), query.size));
    if (!file) throw notFound('file');
    return {
      content: file.stream,
      headers: { 'content-length': file.size, 'cache-control': 'private, max-age=86400, immutable' },
    };
  }),
];
