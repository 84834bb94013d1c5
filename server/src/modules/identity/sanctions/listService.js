import { addHours } from 'date-fns/addHours';
import { isExpired } from '../../../utils/dates.js';
import { hashText } from '../../../utils/hashing.js';
import { closeCases, openCase } from '../../core/cases/service.js';
import { selectListEntries, selectListSummary, upsertList } from './listRepository.js';
import { createMatcher } from './matcher.js';
import { readWorkbook } from './workbook.js';

const DOWNLOAD_INTERVAL_HOURS = 24;
const MAXIMUM_AGE_HOURS = 7 * 24;
// A list that loses more than both of these at once is more likely truncated than amended.
const MAXIMUM_REMOVED_SHARE = 0.1;
const MAXIMUM_REMOVED_COUNT = 10;

const LIST_CASE = { type: 'sanctions_list', subjectId: 'consolidated_list' };

// Indexing the full list takes about a second, so a process does it once per content.
let cachedIndex = {};

/**
 * Returns `{ findMatches, isOutdated }`. `isOutdated` is true if the configuration requires a list,
 * and there is none or it is too old.
 */
export async function getCurrentList(context) {
  return getList(context, await selectListSummary(context));
}

/** Like `getCurrentList`, for a caller that has already read the list's `summary`. */
export async function getList(context, summary) {
  const isOutdated = isListOutdated(context, summary);
  if (!summary) return { findMatches: () => [], isOutdated };

  if (summary.contentHash !== cachedIndex.contentHash) {
    const { contentHash, entries } = await selectListEntries(context);
    // A concurrent caller may have indexed these entries in the meantime.
    if (contentHash !== cachedIndex.contentHash) {
      cachedIndex = { contentHash, findMatches: createMatcher(entries) };
    }
  }
  return { findMatches: cachedIndex.findMatches, isOutdated };
}

/** Stores `entries`. It throws if there are none, or far fewer than before unless `isForced`. */
export async function replaceList(context, entries, { isForced = false } = {}) {
  const entryCount = entries.length;
  if (entryCount === 0) throw new Error('The sanctions list has no entries');
  if (!isForced) assertNotTruncated(entryCount, await selectListSummary(context));

  const entriesJson = JSON.stringify(entries);
  const contentHash = hashText(entriesJson);
  await upsertList(context, { entriesJson, entryCount, contentHash });

  const { type, subjectId } = LIST_CASE;
  await closeCases(context, { types: [type], subjectId, outcome: 'loaded' });
}

/** Downloads the list if it is a day old. A failure keeps the previous list and opens a case. */
export async function refreshList(context) {
  const gateway = context.gateways.sanctions;
  const summary = await selectListSummary(context);
  if (!gateway || !isOlderThan(context, summary, DOWNLOAD_INTERVAL_HOURS)) return;

  try {
    await replaceList(context, await readWorkbook(await gateway.downloadList()));
  } catch (error) {
    await openCase(context, { ...LIST_CASE, details: { error: error.message } });
    throw error;
  }
}

export async function openOutdatedListCase(context) {
  if (isListOutdated(context, await selectListSummary(context))) await openCase(context, LIST_CASE);
}

/** Returns `{ loadedAt, entryCount, isOutdated }`, where `loadedAt` is null without a list. */
export async function describeList(context) {
  const summary = await selectListSummary(context);
  const { loadedAt = null, entryCount = 0 } = summary ?? {};
  return { loadedAt, entryCount, isOutdated: isListOutdated(context, summary) };
}

function assertNotTruncated(entryCount, { entryCount: previousCount = 0 } = {}) {
  const removedLimit = Math.max(MAXIMUM_REMOVED_COUNT, previousCount * MAXIMUM_REMOVED_SHARE);
  if (previousCount - entryCount > removedLimit) {
    throw new Error(`The sanctions list has ${entryCount} entries, down from ${previousCount}`);
  }
}

function isListOutdated(context, summary) {
  return context.config.isSanctionsListRequired && isOlderThan(context, summary, MAXIMUM_AGE_HOURS);
}

function isOlderThan({ clock }, summary, hourCount) {
  return !summary || isExpired(addHours(summary.loadedAt, hourCount), clock.now());
}
