import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';

/** Loads a CSV file that ships with the server. */
export function loadBundledTable<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const { data } = Papa.parse(readFileSync(filePath, 'utf8'), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  return z.array(rowSchema).parse(data);
}
