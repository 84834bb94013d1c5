import writeExcelFile from 'write-excel-file/node';
import { INVENTED_ENTRIES } from '../../dev/sanctionsList.js';
import { replaceList } from '../../src/modules/identity/sanctions/listService.js';
import { listCases, requestCaseResolution } from './cases.js';
import { createRecipient, sendTransfer } from './transfers.js';

export const LISTED_NAME = 'Zoltan Marzipanov';

const HEADERS = ['Reference', 'Name of Individual or Entity'];

export function buildWorkbook(rows) {
  return writeExcelFile(rows).toBuffer();
}

export function buildListFile(entryCount) {
  const rows = Array.from({ length: entryCount }, (_item, index) => [index + 1, `Vessel ${index}`]);
  return buildWorkbook([HEADERS, ...rows]);
}

/** Replaces the list with the invented one and an entry for `name`. */
export function addListedName({ context }, name) {
  const entry = {
    ...INVENTED_ENTRIES[0],
    reference: '9100',
    names: [{ text: name, isWeak: false }],
  };
  return replaceList(context, [...INVENTED_ENTRIES, entry]);
}

export async function sendToName(sender, name) {
  const { id: recipientId } = await createRecipient(sender, { name });
  return sendTransfer(sender, { recipientId, sendAud: '100' });
}

export async function listCasesOfType(operator, customer, type = 'sanctions_match') {
  return (await listCases(operator, customer)).filter((staffCase) => staffCase.type === type);
}

export async function decideMatch(operator, customer, outcome) {
  const type = outcome === 'lifted' ? 'frozen_assets' : 'sanctions_match';
  const [staffCase] = await listCasesOfType(operator, customer, type);
  await requestCaseResolution(operator, staffCase, outcome).expect(200);
}
