import { parseDecimal } from '@fieldday/core';
import { decodeBuffer } from 'encoding-sniffer';
import { Parser } from 'htmlparser2';
import { unreadable } from '../../../platform/refusals';

const MAX_DEPTH = 64;

/** Names are in lower case and without a namespace prefix. */
export interface XmlReader {
  open(name: string, attributes: Record<string, string>): void;
  close(name: string, text: string, parent: string | undefined): void;
}

/** Streams through a document, with the reader that its root element calls for. */
export function readXml<Reader extends XmlReader>(
  bytes: Buffer,
  readerFor: (root: string) => Reader,
): Reader | undefined {
  const path: string[] = [];
  let reader: Reader | undefined;
  let text = '';
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        const name = tag.slice(tag.indexOf(':') + 1).toLowerCase();
        if (path.push(name) > MAX_DEPTH) throw unreadable('This file is nested too deeply.');
        reader ??= readerFor(name);
        reader.open(name, attributes);
        text = '';
      },
      ontext(more) {
        text += more;
      },
      onclosetag() {
        reader?.close(path.pop() ?? '', text.trim(), path.at(-1));
        text = '';
      },
    },
    { xmlMode: true },
  );
  parser.write(decodeBuffer(bytes, { defaultEncoding: 'utf8' }));
  if (path.length > 0) throw unreadable('This file is cut short. Export it again.');
  return reader;
}

/** Some exporters write their language's decimal comma. */
export function numberIn(text: string | undefined): number | undefined {
  if (!text) return undefined;
  const value = Number(text);
  if (!Number.isNaN(value)) return value;
  const magnitude = parseDecimal(text.replace(/^-/, ''), ',');
  return typeof magnitude === 'number' ? (text.startsWith('-') ? -magnitude : magnitude) : undefined;
}

/** Both formats define a time without a zone as UTC. */
export function secondsIn(text: string | undefined): number | undefined {
  if (!text || !/^\d{4}-\d\d-\d\d/.test(text)) return undefined;
  const iso = text
    .toUpperCase()
    .replace(' ', 'T')
    .replace(/ ?UTC$| /, '')
    .replace(/(:\d\d[+-]\d\d)$/, '$1:00');
  const time = Date.parse(/T.*(Z|[+-]\d\d:?\d\d)$/.test(iso) ? iso : `${iso}Z`);
  return Number.isNaN(time) ? undefined : time / 1000;
}
