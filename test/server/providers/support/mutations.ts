import fc from 'fast-check';
import { editSheetXml, readSheetXml } from './oilBulletinFixtures';
import type { SampleResponse } from './sampleResponses';

const EDGE_CASES = [
  '',
  '-',
  '0',
  '-1',
  '1e999',
  '99999999999',
  'NaN',
  '__proto__',
  'constructor',
  '\u0000',
  'a\nb',
  '2026-02-30',
  '9999-12-31T23:00Z',
  '2026-06-09T22:07Z',
  'PT60M',
  'A01',
  'eu',
  'GB*',
  'XFD1048576',
];

const JSON_TOKEN = /("(?:[^"\\]|\\.)*"|-?\d[\d.e+-]*|null|true|false)/;
const XML_TOKEN = /((?<=>)[^<\n]+(?=<)|(?<==")[^"]*)/;
const CSV_CELL = /([^;\r\n]+)/;
const XML_ELEMENT = /(<[^/<>]+>[^<]*<\/[^<>]+>)/;

const textArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_CASES),
  fc.string(),
  fc.double().map(String),
  fc.nat(5).map(String),
);

const jsonArbitrary = fc.oneof(
  textArbitrary.map((text) => JSON.stringify(text)),
  fc.constantFrom('null', '[]', '{}', '1e999', '-1', '0', '2'),
  fc.json({ maxDepth: 2 }),
);

/** Replaces up to three tokens, each with a generated value or with another of the tokens. */
function replaceTokens(text: string, tokenPattern: RegExp, values: fc.Arbitrary<string>) {
  const pieces = text.split(tokenPattern);
  const tokens = pieces.filter((_, index) => index % 2 === 1);
  const edit = fc.tuple(fc.nat(tokens.length - 1), fc.oneof(values, fc.constantFrom(...tokens)));
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map((edits) => {
    const editedPieces = [...pieces];
    for (const [tokenIndex, value] of edits) editedPieces[tokenIndex * 2 + 1] = value;
    return editedPieces.join('');
  });
}

function mutateXml(xml: string) {
  return fc.oneof(
    replaceTokens(xml, XML_TOKEN, textArbitrary),
    replaceTokens(xml, XML_ELEMENT, fc.constant('')),
  );
}

function mutateWorkbook(workbook: Buffer) {
  return mutateXml(readSheetXml(workbook)).map((xml) => editSheetXml(workbook, () => xml));
}

function spliceBytes(body: Buffer) {
  return fc
    .tuple(fc.nat(body.length), fc.nat(4), fc.uint8Array({ maxLength: 4 }))
    .map(([offset, deleteCount, bytes]) =>
      Buffer.concat([body.subarray(0, offset), bytes, body.subarray(offset + deleteCount)]),
    );
}

const CONTENT_MUTATORS: Record<SampleResponse['format'], (body: Buffer) => fc.Arbitrary<Buffer>> = {
  json: (body) =>
    replaceTokens(body.toString(), JSON_TOKEN, jsonArbitrary).map((json) => Buffer.from(json)),
  xml: (body) => mutateXml(body.toString()).map((xml) => Buffer.from(xml)),
  xlsx: mutateWorkbook,
  csv: (body) =>
    replaceTokens(body.toString(), CSV_CELL, textArbitrary).map((csv) => Buffer.from(csv)),
};

/** Mostly edits that keep the syntax valid, so that they reach the code behind the parser. */
export function mutateBody(body: Buffer, format: SampleResponse['format']): fc.Arbitrary<Buffer> {
  return fc.oneof({ arbitrary: CONTENT_MUTATORS[format](body), weight: 4 }, spliceBytes(body));
}
