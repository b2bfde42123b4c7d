import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { expo } from '../../../app.json';
import { fontFamilies } from '../../../src/presentation/components/theme/typography';

const POSTSCRIPT_NAME_ID = 6;
const NAME_HEADER_BYTES = 6;
const NAME_RECORD_BYTES = 12;

/** Reads the OpenType `name` table. A PostScript name is ASCII, with one or two bytes a character. */
function readPostScriptName(fontPath: string) {
  const font = readFileSync(fontPath);
  const table = font.subarray(font.readUInt32BE(font.indexOf('name') + 8));
  const records = Array.from({ length: table.readUInt16BE(2) }, (_, index) =>
    table.subarray(NAME_HEADER_BYTES + index * NAME_RECORD_BYTES),
  );
  const record = records.find((item) => item.readUInt16BE(6) === POSTSCRIPT_NAME_ID)!;
  const offset = table.readUInt16BE(4) + record.readUInt16BE(10);
  return table.toString('ascii', offset, offset + record.readUInt16BE(8)).replaceAll('\0', '');
}

test('the theme names each embedded font as the platform does', () => {
  const [, options] = expo.plugins.find(([name]) => name === 'expo-font')!;
  const nativeNames = (options as { fonts: string[] }).fonts.map((font) =>
    Platform.OS === 'ios' ? readPostScriptName(require.resolve(font)) : path.parse(font).name,
  );
  expect(Object.values(fontFamilies)).toEqual(nativeNames);
});
