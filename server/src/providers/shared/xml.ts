import { SaxesParser } from 'saxes';
import { MAX_NESTING_DEPTH, MAX_XML_ELEMENTS, MAX_XML_TOKEN_BYTES } from '../limits';
import { ProviderError } from '../ProviderError';
import { createLimitError } from './response';

const CHUNK_BYTES = 64 * 1024;

/** Element names come without their namespace prefix. The root's `depth` is 1. */
export interface XmlHandlers {
  onOpen(name: string, attributes: Record<string, string>, depth: number): void;
  /** `text` is meaningful only for an element without children. */
  onClose?(name: string, text: string, depth: number): void;
}

export interface XmlReader {
  write(bytes: Uint8Array): void;
  close(): void;
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** A streaming parser that throws a `ProviderError` for malformed XML, a DOCTYPE or a limit. */
export function createXmlReader(handlers: XmlHandlers): XmlReader {
  const parser = new SaxesParser();
  const decoder = new TextDecoder();
  let depth = 0;
  let elementCount = 0;
  let bytesSinceStartTag = 0;
  let text = '';

  parser.on('error', () => {
    throw new ProviderError('transient', 'The response is not well-formed XML, or is truncated');
  });
  parser.on('doctype', () => {
    throw new ProviderError('transient', 'XML with a DOCTYPE or entity declarations is refused');
  });
  parser.on('opentag', (tag) => {
    depth += 1;
    elementCount += 1;
    if (depth > MAX_NESTING_DEPTH) throw createLimitError(MAX_NESTING_DEPTH, 'nesting levels');
    if (elementCount > MAX_XML_ELEMENTS) throw createLimitError(MAX_XML_ELEMENTS, 'XML elements');
    bytesSinceStartTag = 0;
    text = '';
    handlers.onOpen(removePrefix(tag.name), tag.attributes, depth);
  });
  parser.on('text', (content) => (text += content));
  parser.on('cdata', (content) => (text += content));
  parser.on('closetag', (tag) => {
    handlers.onClose?.(removePrefix(tag.name), text.trim(), depth);
    text = '';
    depth -= 1;
  });

  return {
    write(bytes) {
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
        const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
        bytesSinceStartTag += chunk.length;
        parser.write(decoder.decode(chunk, { stream: true }));
        if (bytesSinceStartTag > MAX_XML_TOKEN_BYTES) {
          throw createLimitError(MAX_XML_TOKEN_BYTES, 'bytes between XML start tags');
        }
      }
    },
    close() {
      parser.close();
    },
  };
}
