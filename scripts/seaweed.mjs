import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import getPort from 'get-port';
import which from 'which';

export const findSeaweed = () => which.sync('weed', { nothrow: true });

/** Starts a throwaway SeaweedFS on loopback, with one bucket. Gives Fieldday's settings for it. */
export async function startSeaweed() {
  const { S3 } = await import('@aws-sdk/client-s3');
  const folder = mkdtempSync(join(tmpdir(), 'fieldday-s3-'));
  const [Bucket, accessKey, secretKey] = ['fieldday', 'fieldday', randomUUID()];
  const identities = [{ name: accessKey, credentials: [{ accessKey, secretKey }], actions: ['Admin'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const flags = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 1000,
    'volume.max': 30,
    'filer.localSocket': 'filer.sock',
    s3: true,
    's3.config': 's3.json',
    's3.localSocket': 's3.sock',
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3'])
    for (const port of ['port', 'port.grpc']) flags[`${part}.${port}`] = await getPort();

  const log = openSync(join(folder, 'log'), 'a');
  const words = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const weed = spawn('weed', ['server', ...words], { cwd: folder, stdio: ['ignore', log, log] });
  await once(weed, 'spawn');
  const exited = once(weed, 'exit');
  async function stop() {
    weed.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true, force: true });
  }

  const endpoint = `http://127.0.0.1:${flags['s3.port']}`;
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
  });
  const deadline = Date.now() + 90_000;
  while (!(await client.createBucket({ Bucket }).catch(() => pause(200)))) {
    if (weed.exitCode === null && Date.now() < deadline) continue;
    const output = readFileSync(join(folder, 'log'), 'utf8');
    await stop();
    throw new Error(`SeaweedFS did not start:\n${output}`);
  }
  client.destroy();
  return {
    env: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    stop,
  };
}
