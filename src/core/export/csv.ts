import { DateTime } from 'luxon';

import type { ExportRow } from '@/core/records/record';

import { protectCell } from './spreadsheet';

export const DELIMITERS = [',', ';'] as const;
export type Delimiter = (typeof DELIMITERS)[number];

export interface CsvOptions {
  delimiter: Delimiter;
  protect: boolean;
}

const BOM = '\ufeff';
const LINE_END = '\r\n';
const COLUMNS = ['barcode', 'location', 'quantity', 'format', 'updated_at'];

function quote(text: string): string {
  return `"${text.replace(/"/g, '""')}"`;
}

/** Both delimiters are quoted, because import dialogs often split on both. */
function quoteIfNeeded(text: string): string {
  return /[",;\r\n]/.test(text) ? quote(text) : text;
}

export function csvHeader({ delimiter }: CsvOptions): string {
  return BOM + COLUMNS.join(delimiter) + LINE_END;
}

export function csvLines(rows: ExportRow[], { delimiter, protect }: CsvOptions): string {
  const cell = (text: string): string => (protect ? protectCell(text) : text);
  return rows
    .map(({ barcode, location, quantity, format, updatedAt }) => {
      const texts = [quote(cell(barcode)), quoteIfNeeded(cell(location ?? ''))];
      return [...texts, quantity, format, updatedAt].join(delimiter) + LINE_END;
    })
    .join('');
}

/** Local time, in Western digits and the Gregorian calendar whatever the phone's language. */
export function exportFileName(at: Date): string {
  const time = DateTime.fromMillis(at.getTime(), {
    locale: 'en-US',
    numberingSystem: 'latn',
    outputCalendar: 'gregory',
  });
  return `stocktake_${time.toFormat('yyyyMMdd_HHmm')}.csv`;
}
