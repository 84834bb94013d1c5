import { expect, it } from 'vitest';
import { findRunTimeAfter } from '../../src/modules/automation/schedules/calendar.js';
import { getSydneyDate } from '../../src/utils/dates.js';

function listRunTimes(schedule, count) {
  const runTimes = [findRunTimeAfter(schedule, new Date('2026-01-01'))];
  while (runTimes.length < count) runTimes.push(findRunTimeAfter(schedule, runTimes.at(-1)));
  return runTimes;
}

it.each([
  ['weekly', '2026-12-24', ['2026-12-24', '2026-12-31', '2027-01-07']],
  ['fortnightly', '2026-12-24', ['2026-12-24', '2027-01-07', '2027-01-21']],
  ['monthly', '2027-01-31', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
  ['monthly', '2028-01-30', ['2028-01-30', '2028-02-29', '2028-03-30']],
])('runs %s from %s on %j', (frequency, startDate, expectedDates) => {
  const runTimes = listRunTimes({ frequency, startDate }, expectedDates.length);

  expect(runTimes.map(getSydneyDate)).toEqual(expectedDates);
});

it('stays at 9:00 in Sydney when daylight saving starts', () => {
  expect(listRunTimes({ frequency: 'weekly', startDate: '2026-09-27' }, 2)).toEqual([
    new Date('2026-09-27T09:00+10:00'),
    new Date('2026-10-04T09:00+11:00'),
  ]);
});

it('has no second time for a single transfer', () => {
  expect(listRunTimes({ frequency: 'once', startDate: '2026-06-03' }, 2)).toEqual([
    new Date('2026-06-03T09:00+10:00'),
    null,
  ]);
});
