import {
  formatClockTime,
  formatInstant,
  network,
  parseInstant,
} from '../../../test/fixtures/network';
import { buildNetwork } from '../network';
import { getDayTypes, getNextDepartures, getTimetableDate, isTimetableExpired } from '.';

const SATURDAY_TRAIN = '09:05:29';
const SUNDAY_TRAIN = '09:04:06';

function editServices(fieldsById) {
  const services = network.document.services.map(service => ({
    ...service,
    ...fieldsById[service.id],
  }));
  return buildNetwork({ ...network.document, services });
}

/** Returns the first train from Begumpet after 09:01, which differs by day type. */
function getMorningTrain(editedNetwork, date) {
  const [departure] = getNextDepartures(editedNetwork, 'BEG', parseInstant(`${date}T09:01`), 1);
  return departure ? formatClockTime(departure.departAt) : null;
}

const holidayNetwork = editServices({
  WK: { removedDates: ['2027-01-26'] },
  SU: { addedDates: ['2027-01-26'] },
});

it("runs Sunday's timetable on a holiday that the exception dates name", () => {
  expect(getMorningTrain(holidayNetwork, '2027-01-26')).toBe(SUNDAY_TRAIN);
});

it('runs no train on a removed date', () => {
  const editedNetwork = editServices({ SA: { removedDates: ['2027-01-16'] } });

  expect(getMorningTrain(editedNetwork, '2027-01-16')).toBeNull();
});

it('runs no train after the end of one service while others go on', () => {
  expect(getMorningTrain(editServices({ SA: { endDate: '2027-01-15' } }), '2027-01-16')).toBeNull();
});

it("keeps the last weekly timetable past the calendar's end", () => {
  expect(getMorningTrain(network, '2031-01-04')).toBe(SATURDAY_TRAIN);
});

it("does not repeat an exception of the last week past the calendar's end", () => {
  const editedNetwork = editServices({ SA: { removedDates: ['2029-12-29'] } });

  expect(getMorningTrain(editedNetwork, '2030-01-05')).toBe(SATURDAY_TRAIN);
});

it("uses the first weekly timetable before the calendar's start", () => {
  expect(getMorningTrain(network, '2026-09-27')).toBe(SUNDAY_TRAIN);
});

it('repeats the last week of a calendar that has only exception dates', () => {
  const datesOnly = { weekdays: [], startDate: '2027-01-11', endDate: '2027-01-17' };
  const editedNetwork = editServices({
    WK: datesOnly,
    SA: { ...datesOnly, addedDates: ['2027-01-16'] },
    SU: datesOnly,
  });

  expect(getMorningTrain(editedNetwork, '2027-01-23')).toBe(SATURDAY_TRAIN);
});

it.each([
  ['2030-01-02T02:59', false],
  ['2030-01-02T03:00', true],
])('reports at %s that the timetable has expired: %s', (localTime, expected) => {
  expect(isTimetableExpired(network, parseInstant(localTime))).toBe(expected);
});

it('dates the timetable by its dataVersion', () => {
  expect(formatInstant(getTimetableDate(network))).toBe('2026-10-05T12:00:00');
});

it('derives the day types from the calendar', () => {
  const dayTypes = getDayTypes(network, parseInstant('2027-01-16T09:00'));

  expect(dayTypes.map(({ weekdays, sampleAt }) => [weekdays, formatInstant(sampleAt)])).toEqual([
    [[1, 2, 3, 4, 5], '2027-01-18T12:00:00'],
    [[6], '2027-01-16T12:00:00'],
    [[0], '2027-01-17T12:00:00'],
  ]);
});

it('does not sample a holiday for its day type', () => {
  const [weekdayType] = getDayTypes(holidayNetwork, parseInstant('2027-01-26T09:00'));

  expect(formatInstant(weekdayType.sampleAt)).toBe('2027-01-27T12:00:00');
});
