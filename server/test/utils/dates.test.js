import { describe, expect, it } from 'vitest';
import { addCalendarDays, getStartOfSydneyDate, getSydneyDate } from '../../src/utils/dates.js';

// Daylight saving ends on 2026-04-05 and starts on 2026-10-04.
const MIDNIGHTS = [
  ['2026-04-05', '2026-04-04T13:00:00.000Z'],
  ['2026-04-06', '2026-04-05T14:00:00.000Z'],
  ['2026-10-04', '2026-10-03T14:00:00.000Z'],
  ['2026-10-05', '2026-10-04T13:00:00.000Z'],
];

describe.each(MIDNIGHTS)('the Sydney date %s', (date, midnight) => {
  it(`starts at ${midnight}`, () => {
    expect(getStartOfSydneyDate(date).toISOString()).toBe(midnight);
  });

  it('contains its first instant', () => {
    expect(getSydneyDate(new Date(midnight))).toBe(date);
  });

  it('is one day after the date of the instant before', () => {
    const previousDate = getSydneyDate(new Date(Date.parse(midnight) - 1));

    expect(addCalendarDays(previousDate, 1)).toBe(date);
  });
});
