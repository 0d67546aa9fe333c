import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import type { FileReply } from './endpoint';

/** `name` is the server's own, never a person's text. */
export const attachment = (name: string, content: FileReply['content']): FileReply => ({
  content,
  headers: { 'content-disposition': `attachment; filename="${name}"` },
});

/** A CSV file in which no cell is taken for a formula. */
export function spreadsheet(name: string, rows: Iterable<unknown[]> | AsyncIterable<unknown[]>): FileReply {
  const csv = stringify({
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[;\r\n]/,
  });
  return attachment(name, Readable.from(rows).compose(csv));
}
