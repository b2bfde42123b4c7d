import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { MAX_WORKBOOK_CELLS, MAX_WORKBOOK_PARTS } from '../limits';
import { createLimitError } from '../shared/response';
import { createXmlReader } from '../shared/xml';

/** "AB12" on a cell, and "12" on a row. */
const REFERENCE_PATTERN = /^([A-Z]{0,3})(\d+)$/;

const LETTER_OFFSET = 'A'.charCodeAt(0) - 1;

interface PartSummary {
  sheetNames: string[];
  cellCount: number;
}

function parseReference(reference: string): { row: number; column: number } {
  const [, letters, digits] = REFERENCE_PATTERN.exec(reference) ?? [];
  if (letters === undefined) throw new Error('Invalid cell reference');
  let column = 0;
  for (const letter of letters) column = column * 26 + letter.charCodeAt(0) - LETTER_OFFSET;
  return { row: Number(digits), column };
}

function inspectPart(xml: Buffer): PartSummary {
  const sheetNames: string[] = [];
  let rowCount = 0;
  let columnCount = 1;
  const reader = createXmlReader({
    onOpen(name, attributes) {
      if (name === 'sheet') sheetNames.push(attributes.name ?? '');
      if (name === 'row') rowCount += 1;
      if (name !== 'row' && name !== 'c') return;
      for (const attributeName in attributes) {
        if (attributeName !== 'r' && !attributeName.endsWith(':r')) continue;
        const { row, column } = parseReference(attributes[attributeName] ?? '');
        rowCount = Math.max(rowCount, row);
        columnCount = Math.max(columnCount, column);
      }
    },
  });
  reader.write(xml);
  reader.close();
  return { sheetNames, cellCount: rowCount * columnCount };
}

/**
 * Applies the XML and grid limits to every part, and gives the sheet names. The workbook reader
 * fills in empty cells, so a single value at XFD1048576 would make it allocate 17 billion.
 */
export async function inspectWorkbook(parts: Map<string, Buffer>): Promise<string[]> {
  const sheetNames: string[] = [];
  let cellCount = 0;
  for (const xml of parts.values()) {
    const summary = inspectPart(xml);
    cellCount += summary.cellCount;
    if (cellCount > MAX_WORKBOOK_CELLS) throw createLimitError(MAX_WORKBOOK_CELLS, 'cells');
    if (sheetNames.length + summary.sheetNames.length > MAX_WORKBOOK_PARTS) {
      throw createLimitError(MAX_WORKBOOK_PARTS, 'workbook parts');
    }
    sheetNames.push(...summary.sheetNames);
    await yieldToEventLoop();
  }
  return sheetNames;
}
