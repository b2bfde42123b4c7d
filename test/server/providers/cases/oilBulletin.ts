import { zipSync } from 'fflate';
import {
  MAX_WORKBOOK_PARTS,
  MAX_WORKBOOK_ROWS,
  MAX_WORKBOOK_UNPACKED_BYTES,
} from '../../../../server/src/providers/limits';
import { oilBulletinFuel } from '../../../../server/src/providers/oil-bulletin/endpoints';
import {
  buildHistorySheet,
  buildWeeklySheet,
  buildWorkbook,
  editSheetXml,
  type Cell,
} from '../support/oilBulletinFixtures';
import { defineSample, listCodes, type SampleResponse } from '../support/sampleResponses';
import type { ProviderCases } from './ProviderCases';

function defineWorkbookSample(variant: string, sheet: Cell[][]): SampleResponse {
  return {
    ...defineSample(oilBulletinFuel, variant, sheet),
    format: 'xlsx',
    buildBody: () => buildWorkbook({ Sheet1: sheet }),
  };
}

async function appendToSheet(xml: string): Promise<Buffer> {
  const workbook = await buildWorkbook({ Sheet1: buildWeeklySheet() });
  return editSheetXml(workbook, (sheet) => sheet.replace('</sheetData>', `${xml}</sheetData>`));
}

function buildZipBomb(): Buffer {
  const declaredSizeOffset = 22;
  const archive = Buffer.from(
    zipSync({ 'xl/workbook.xml': new Uint8Array(MAX_WORKBOOK_UNPACKED_BYTES + 1) }, { level: 1 }),
  );
  archive.writeUInt32LE(1000, declaredSizeOffset);
  return archive;
}

export const oilBulletinCases: ProviderCases = {
  contracts: {
    'oil-bulletin fuel': {
      target: 'latest',
      measureSql: "SELECT petrol_eur_per_l AS value FROM fuel_prices WHERE country = 'CZ'",
      async omitMeasure({ response }) {
        response.end(await buildWorkbook({ Sheet1: buildWeeklySheet({ petrol: null }) }));
      },
    },
  },
  samples: [
    defineWorkbookSample('weekly', buildWeeklySheet()),
    defineWorkbookSample('history', buildHistorySheet()),
  ],
  oversizedResponses: [
    [
      'a workbook that unpacks past its declared size',
      'oil-bulletin fuel',
      buildZipBomb,
      /unpacked bytes/,
    ],
    [
      'a workbook of too many parts',
      'oil-bulletin fuel',
      () =>
        Buffer.from(
          zipSync(
            Object.fromEntries(
              listCodes(MAX_WORKBOOK_PARTS + 1).map((name) => [name, new Uint8Array(1)]),
            ),
          ),
        ),
      /parts/,
    ],
    [
      'a workbook of too many rows',
      'oil-bulletin fuel',
      () => buildWorkbook({ Sheet1: Array(MAX_WORKBOOK_ROWS + 1).fill([1]) }),
      /rows/,
    ],
    [
      'a workbook with a distant cell',
      'oil-bulletin fuel',
      () => appendToSheet('<row r="99999"><c r="XFD99999"><v>1</v></c></row>'),
      /cells/,
    ],
    [
      'a workbook with a distant row',
      'oil-bulletin fuel',
      () => appendToSheet('<row r="9999999999"/>'),
      /cells/,
    ],
  ],
};
