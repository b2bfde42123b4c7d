import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { Unzip, UnzipInflate } from 'fflate';
import { MAX_WORKBOOK_PARTS, MAX_WORKBOOK_UNPACKED_BYTES } from '../limits';
import { createLimitError } from '../shared/response';

/** Deflate expands about 1,000 times at most, so one chunk adds at most 8 MB. */
const CHUNK_BYTES = 8 * 1024;

const CONTENT_PART_PATTERN = /^xl\/.*\.(xml|rels)$/;

/** The XML parts by path. It counts the bytes that come out, since a declared size can be false. */
export async function unpackWorkbook(archive: Buffer): Promise<Map<string, Buffer>> {
  const parts = new Map<string, Buffer>();
  let partCount = 0;
  let unpackedBytes = 0;

  const unzip = new Unzip((part) => {
    partCount += 1;
    if (partCount > MAX_WORKBOOK_PARTS)
      throw createLimitError(MAX_WORKBOOK_PARTS, 'workbook parts');
    if (!CONTENT_PART_PATTERN.test(part.name)) return;

    const chunks: Uint8Array[] = [];
    part.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      if (unpackedBytes > MAX_WORKBOOK_UNPACKED_BYTES) {
        throw createLimitError(MAX_WORKBOOK_UNPACKED_BYTES, 'unpacked bytes');
      }
      chunks.push(chunk);
      if (isFinal) parts.set(part.name, Buffer.concat(chunks));
    };
    part.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(archive.subarray(offset, end), end >= archive.length);
    await yieldToEventLoop();
  }
  return parts;
}
