import { Readable } from 'node:stream';
import { NotFound, S3, S3ServiceException } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { SetupError } from './config';
import type { S3Config } from './storage-config';

/** An upload holds a few parts in memory, and S3 takes 10,000 of them: 80 GB. */
const PARTS = { partSize: 8 * 1024 * 1024, queueSize: 3 };

function setupProblem(error: unknown): string {
  if (!(error instanceof S3ServiceException)) {
    const { message, code } = error as NodeJS.ErrnoException;
    return `S3_ENDPOINT: cannot connect (${message || code}).`;
  }
  const status = error.$metadata.httpStatusCode;
  if (status === 404) return 'S3_BUCKET: there is no such bucket. Create it first.';
  if (status === 401 || status === 403)
    return 'S3_ACCESS_KEY_ID: the store refuses this key and secret, or they may not list the bucket.';
  return `S3_ENDPOINT: the store answered ${status}. Check its address and S3_REGION.`;
}

export function s3Storage({ bucket: Bucket, ...connection }: S3Config) {
  const client = new S3({
    ...connection,
    // AWS variables and files that are meant for other programs must not redirect this one.
    defaultsMode: 'standard',
    ignoreConfiguredEndpointUrls: true,
    // Many compatible stores refuse the checksums that Amazon's client adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 120_000,
      // A download holds its connection for as long as its viewer takes, so a cap would stall everyone else.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  async function* download(Key: string, Range: string): AsyncGenerator<Buffer> {
    yield* (await client.getObject({ Bucket, Key, Range })).Body as Readable;
  }

  return {
    async check(): Promise<void> {
      await client.headBucket({ Bucket }, { abortSignal: AbortSignal.timeout(15_000) }).catch((error) => {
        throw new SetupError(setupProblem(error));
      });
    },
    async put(Key: string, Body: Uint8Array | Readable): Promise<void> {
      await new Upload({ client, params: { Bucket, Key, Body }, ...PARTS }).done();
    },
    size: (Key: string): Promise<number | undefined> =>
      client.headObject({ Bucket, Key }).then(
        ({ ContentLength }) => ContentLength,
        (error: unknown) => (error instanceof NotFound ? undefined : Promise.reject(error)),
      ),
    read: (key: string, { start, end }: { start: number; end: number }): Readable =>
      Readable.from(download(key, `bytes=${start}-${end}`), { objectMode: false }),
    async remove(Key: string): Promise<void> {
      await client.deleteObject({ Bucket, Key });
    },
  };
}
