import FitParser, { type ParsedFit } from 'fit-file-parser';
import { unreadable } from '../../../platform/refusals';

export const DAMAGED = 'This FIT file is damaged or cut short.';

const SIZE_AT = 4;
const CHECKSUM_BYTES = 2;

export const isFit = (bytes: Buffer): boolean => bytes.toString('latin1', 8, 12) === '.FIT';

const decode = (bytes: Buffer, { checked }: { checked: boolean }): Promise<ParsedFit[]> =>
  new FitParser({ force: !checked }).parseFilesAsync(bytes as Buffer<ArrayBuffer>);

/** The same file with a header that promises this much, and room for a checksum. */
function closedOff(bytes: Buffer, size: number): Buffer {
  const closed = Buffer.concat([bytes, Buffer.alloc(CHECKSUM_BYTES)]);
  closed.writeUInt32LE(Math.max(0, size), SIZE_AT);
  return closed;
}

/**
 * A watch whose battery died leaves less than its header promises, or never fills the size in, and what is
 * there is sound. A checksum that was written has to be right.
 */
export async function decodeFit(bytes: Buffer): Promise<{ files: ParsedFit[]; isCutShort: boolean }> {
  const [header = 0] = bytes;
  const [promised, present] = [bytes.readUInt32LE(SIZE_AT), bytes.length - header];
  const isCutShort = promised === 0 || present < promised + CHECKSUM_BYTES;
  try {
    if (!isCutShort) {
      const checked = bytes.readUInt16LE(header + promised) !== 0;
      return { files: await decode(bytes, { checked }), isCutShort };
    }
    const upTo = (size: number): Promise<ParsedFit[]> => decode(closedOff(bytes, size), { checked: false });
    // Where only the size is wrong, the last two bytes are the checksum and no message.
    const files = await upTo(Math.min(promised || present, present)).catch(() =>
      upTo(present - CHECKSUM_BYTES),
    );
    return { files, isCutShort };
  } catch {
    throw unreadable(DAMAGED);
  }
}
