import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { openSheet } from './sheet';

/** Opens the export sheet of the chart or ranking named `subject`, downloads it and closes it. */
export async function downloadExport(page: Page, subject: string, format: 'CSV' | 'image') {
  await openSheet(page.getByRole('button', { name: `Share ${subject}`, exact: true }));
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: `Share ${format}` }).tap();
  const download = await downloadEvent;
  const content = await readFile(await download.path());
  await page.getByRole('button', { name: 'Close' }).tap();
  return { fileName: download.suggestedFilename(), content };
}

export async function downloadCsvRows(page: Page, subject: string) {
  const { content } = await downloadExport(page, subject, 'CSV');
  const options = { header: true, skipEmptyLines: true };
  return Papa.parse<Record<string, string>>(content.toString(), options).data;
}
