import { execFileSync } from 'node:child_process';
import { formatInstant, parseInstant } from '../../../test/fixtures/network';
import { getLocalTime, getMinutesUntil, getServiceDate, getServiceDayStart } from '.';

it('reads the date and clock time in Hyderabad', () => {
  expect(getLocalTime(Date.parse('2026-12-31T18:45:00Z'))).toEqual({
    year: 2027,
    month: 1,
    day: 1,
    weekday: 5,
    hour: 0,
    minute: 15,
  });
});

it.each([
  ['2027-01-01T02:59:59', '2026-12-31'],
  ['2027-01-01T03:00:00', '2027-01-01'],
])('puts %s on service date %s', (localTime, expectedDate) => {
  expect(getServiceDate(parseInstant(localTime))).toBe(expectedDate);
});

it('starts the service day at the previous 03:00', () => {
  const dayStart = getServiceDayStart(parseInstant('2027-01-14T00:30'));

  expect(formatInstant(dayStart)).toBe('2027-01-13T03:00:00');
});

it.each([
  [59_999, 0],
  [60_000, 1],
  [119_999, 1],
])('rounds %d ms down to %d minutes', (durationMs, expectedMinutes) => {
  expect(getMinutesUntil(1000 + durationMs, 1000)).toBe(expectedMinutes);
});

it("shows Monday's trains on a device in Los Angeles, where it is still Sunday", () => {
  // Jest cannot change the time zone of its own process.
  const script = `
    const { formatClockTime, network, parseInstant } = require('./test/fixtures/network');
    const { getNextDepartures } = require('./src/domain/timetable');
    const now = parseInstant('2027-01-11T09:00');
    const [{ departAt }] = getNextDepartures(network, 'MYP', now, 1);
    console.log(JSON.stringify([new Date(now).getDay(), formatClockTime(departAt)]));`;

  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: 'America/Los_Angeles' },
  });

  expect(JSON.parse(output)).toEqual([0, '09:04:16']);
});
