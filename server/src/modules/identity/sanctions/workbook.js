import { readSheet } from 'read-excel-file/node';
import { normalizeText } from '../../../utils/text.js';

const HEADERS = {
  reference: 'Reference',
  name: 'Name of Individual or Entity',
  type: 'Type',
  nameType: 'Name Type',
  aliasStrength: 'Alias Strength',
  birthDates: 'Date of Birth',
  birthPlace: 'Place of Birth',
  citizenship: 'Citizenship',
  information: 'Additional Information',
  regime: 'Committees',
};

/**
 * Reads the Consolidated List from the bytes of its Excel file. Returns its entries, each as
 * `{ reference, type, names, birthDates, birthPlace, citizenship, information, regime }`, where
 * `names` holds `{ text, isWeak }`, the primary name first. An empty cell is an empty string.
 */
export async function readWorkbook(buffer) {
  const rowsByReference = new Map();
  for (const row of toRecords(await readSheet(buffer))) {
    // The aliases of entry 101 are 101a, 101b and so on, not always in adjacent rows.
    const reference = row.reference.match(/^\d+/)?.[0];
    if (!reference || !row.name) continue;
    rowsByReference.set(reference, [...(rowsByReference.get(reference) ?? []), row]);
  }
  return [...rowsByReference].map(([reference, rows]) => createEntry(reference, rows));
}

function toRecords(sheet) {
  const rows = sheet.map((cells) => cells.map(toText));
  const headerCells = rows.find((cells) => findColumn(cells, HEADERS.name) >= 0);
  if (!headerCells) throw new Error(`The sanctions list has no column "${HEADERS.name}"`);

  const columns = Object.entries(HEADERS).map(([key, header]) => [
    key,
    findColumn(headerCells, header),
  ]);
  return rows.map((cells) =>
    Object.fromEntries(columns.map(([key, index]) => [key, cells[index] ?? ''])),
  );
}

function findColumn(cells, header) {
  return cells.findIndex((cell) => cell.toLowerCase() === header.toLowerCase());
}

function toText(cell) {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  return normalizeText(String(cell ?? '').replaceAll('_x000D_', ' '));
}

function createEntry(reference, rows) {
  const primaryRow = rows.find(({ nameType }) => /^primary/i.test(nameType)) ?? rows[0];
  const { type, birthDates, birthPlace, citizenship, information, regime } = primaryRow;
  const names = [primaryRow, ...rows.filter((row) => row !== primaryRow)].map((row) => ({
    text: row.name,
    isWeak: /^weak/i.test(row.aliasStrength),
  }));
  return { reference, type, names, birthDates, birthPlace, citizenship, information, regime };
}
