import { connect, type NetConnectOpts } from 'node:net';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

const SILENT_MS = 120_000;

/** clamd's INSTREAM: each chunk after its length, and an empty one to end. */
async function* framed(content: AsyncIterable<Buffer> | Iterable<Buffer>): AsyncGenerator<Buffer> {
  yield Buffer.from('zINSTREAM\0');
  for await (const chunk of content) {
    const length = Buffer.alloc(4);
    length.writeUInt32BE(chunk.length);
    yield Buffer.concat([length, chunk]);
  }
  yield Buffer.alloc(4);
}

/** The name of what ClamAV finds, or undefined for a clean file. It throws on any other answer. */
export async function findMalware(
  clamd: NetConnectOpts,
  content: AsyncIterable<Buffer> | Iterable<Buffer>,
): Promise<string | undefined> {
  const socket = connect(clamd);
  socket.setTimeout(SILENT_MS, () => socket.destroy(new Error('clamd does not answer.')));
  const request = Readable.from(framed(content)).on('error', (error) => socket.destroy(error));
  request.pipe(socket, { end: false });
  const answer = (await text(socket).finally(() => request.destroy())).replaceAll('\0', '');
  if (answer === 'stream: OK') return undefined;
  const name = answer.match(/^stream: (.+) FOUND$/)?.[1];
  if (!name) throw new Error(`clamd answered "${answer}".`);
  return name;
}
