import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';

const DEFAULT_OPTIONS = {
  // Excel reads the file as UTF-8 only if it starts with a byte order mark.
  bom: true,
  escape_formulas: true,
  record_delimiter: 'windows',
  quote_record_delimiter: true,
  // Some spreadsheets also split at semicolons.
  quoted_match: ';',
};

/** Returns csv-stringify's columns for `labels`, which has `{ en, fr }` for each record key. */
export function translateColumns(labels, language) {
  return Object.entries(labels).map(([key, label]) => ({ key, header: label[language] }));
}

/** Returns a whole file. `headers` maps each record key to the header of its column, in order. */
export function formatCsvFile(headers, records) {
  return stringify(records, { ...DEFAULT_OPTIONS, columns: headers, header: true });
}

/**
 * Sends the iterable `batches` of records as an attachment, one batch at a time. `options` has the
 * `columns`, and any other option of csv-stringify.
 */
export async function sendCsv(response, { fileName, batches, ...options }) {
  response.attachment(fileName);
  try {
    await pipeline(generateCsv(batches, { ...DEFAULT_OPTIONS, ...options }), response);
  } catch (error) {
    const isClientDisconnected = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isClientDisconnected) throw error;
  }
}

async function* generateCsv(batches, { bom, ...options }) {
  yield stringify([], { ...options, header: true, bom });
  for await (const records of batches) yield stringify(records, options);
}
