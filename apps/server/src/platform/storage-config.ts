import { z } from 'zod';

export interface S3Config {
  bucket: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
  /** Absent for Amazon's own. */
  endpoint: string | undefined;
  region: string;
  forcePathStyle: boolean;
}

export const S3_GROUP = ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;
/** These mean nothing without the group. */
export const S3_OPTIONS = ['S3_ENDPOINT', 'S3_REGION', 'S3_BUCKET_IN'] as const;

export const s3Settings = z.object({
  S3_BUCKET: z
    .string()
    .regex(/^[\w.-]+$/, "must be the bucket's name, not its address")
    .optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).optional(),
  S3_REGION: z
    .string()
    .regex(/^[a-z\d]+(-[a-z\d]+)*$/i, 'must be a name such as eu-central-1')
    .optional(),
  S3_BUCKET_IN: z.enum(['path', 'host'], 'must be "path" or "host"').optional(),
});

export function s3Config(env: z.output<typeof s3Settings>): S3Config | undefined {
  const { S3_BUCKET: bucket, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  if (!bucket || !accessKeyId || !secretAccessKey) return undefined;
  return {
    bucket,
    credentials: { accessKeyId, secretAccessKey },
    endpoint: env.S3_ENDPOINT,
    region: env.S3_REGION ?? 'us-east-1',
    forcePathStyle: env.S3_BUCKET_IN ? env.S3_BUCKET_IN === 'path' : env.S3_ENDPOINT !== undefined,
  };
}
