import { PassThrough, type Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { ExportedFile } from '../../platform/module';

/** Takes each file only when the reader has the one before, and stops when the reader goes. */
export function zipOf(files: AsyncIterable<ExportedFile>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const gone = new AbortController();
  const { signal } = gone;
  output.once('close', () => gone.abort());

  async function fill(): Promise<void> {
    for await (const { name, content } of files) {
      const isText = typeof content === 'string';
      const entry = new PassThrough();
      zip.addReadStream(entry, name, { compress: isText });
      await Promise.all([pipeline(isText ? [content] : content, entry, { signal }), finished(entry)]);
    }
    zip.end();
  }
  fill().catch((error: Error) => output.destroy(error));
  return output;
}
