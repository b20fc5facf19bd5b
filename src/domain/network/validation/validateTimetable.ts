import { DAY_MS, parseServiceTime, SECOND_MS, SERVICE_DAY_START_MS } from '../../timetable/time';
import { indexById } from '../collections';
import type { Headway, NetworkDocument, Pattern } from '../networkSchema';
import { rejectValue } from './assertions';
import type { LineSequences } from './validateLines';

/** Both limits count all services together. */
const MAX_TRAIN_COUNT_PER_LINE = 10_000;
const MAX_STOP_TIME_COUNT = 2_000_000;

const DAY_START_SEC = SERVICE_DAY_START_MS / SECOND_MS;
const DAY_END_SEC = (SERVICE_DAY_START_MS + DAY_MS) / SECOND_MS;

function validateStopOrder(pattern: Pattern, path: string, sequences: LineSequences): void {
  const { lineId, direction, stationIds } = pattern;
  let previousPosition = -Infinity;
  stationIds.forEach((stationId, index) => {
    const seq = sequences.get(lineId)?.get(stationId);
    if (seq === undefined) {
      rejectValue(`${path}.stationIds[${index}]`, stationId, `is not on line "${lineId}"`);
    }
    const position = direction === 0 ? seq : -seq;
    if (position <= previousPosition) {
      const reason = `is out of order for direction ${direction}`;
      rejectValue(`${path}.stationIds[${index}]`, stationId, reason);
    }
    previousPosition = position;
  });
}

function validateStopTimes(pattern: Pattern, path: string): void {
  const { stationIds, arrivalOffsetsSec, departureOffsetsSec } = pattern;
  for (const field of ['arrivalOffsetsSec', 'departureOffsetsSec', 'platforms'] as const) {
    if (pattern[field].length !== stationIds.length) {
      const reason = `differs from stationIds.length ${stationIds.length}`;
      rejectValue(`${path}.${field}.length`, pattern[field].length, reason);
    }
  }
  arrivalOffsetsSec.forEach((arrivalSec, index) => {
    if (index > 0 && arrivalSec < departureOffsetsSec[index - 1]) {
      const reason = `is before the previous departure ${departureOffsetsSec[index - 1]}`;
      rejectValue(`${path}.arrivalOffsetsSec[${index}]`, arrivalSec, reason);
    }
    if (departureOffsetsSec[index] < arrivalSec) {
      const reason = `is before the arrival ${arrivalSec}`;
      rejectValue(`${path}.departureOffsetsSec[${index}]`, departureOffsetsSec[index], reason);
    }
  });
}

function validateHeadway(headway: Headway, pattern: Pattern, path: string): void {
  const fromSec = parseServiceTime(headway.fromTime);
  const toSec = parseServiceTime(headway.toTime);
  if (headway.lineId !== pattern.lineId) {
    rejectValue(`${path}.lineId`, headway.lineId, `differs from its pattern's "${pattern.lineId}"`);
  }
  if (toSec < fromSec) {
    rejectValue(`${path}.toTime`, headway.toTime, `is before fromTime "${headway.fromTime}"`);
  }
  if (fromSec + (pattern.arrivalOffsetsSec.at(0) ?? 0) < DAY_START_SEC) {
    const reason = `runs pattern "${pattern.id}" before the service day starts at 03:00`;
    rejectValue(`${path}.fromTime`, headway.fromTime, reason);
  }
  if (toSec + (pattern.departureOffsetsSec.at(-1) ?? 0) >= DAY_END_SEC) {
    const reason = `runs pattern "${pattern.id}" after the service day ends at 27:00`;
    rejectValue(`${path}.toTime`, headway.toTime, reason);
  }
}

/** Returns an upper bound of the length of `getStartTimesSec`, without expanding the headway. */
function getMaxTrainCount({ fromTime, toTime, minutes }: Headway): number {
  const spanSec = parseServiceTime(toTime) - parseServiceTime(fromTime);
  return spanSec === 0 ? 1 : Math.floor((spanSec + 0.5) / Math.abs(minutes * 60)) + 1;
}

function validateHeadways({ headways, patterns }: NetworkDocument): void {
  const patternsById = indexById(patterns);
  const trainCountsByLineId = new Map<string, number>();
  let stopTimeCount = 0;
  headways.forEach((headway, index) => {
    const path = `headways[${index}]`;
    // `validateReferences` has checked that the pattern exists.
    const pattern = patternsById.get(headway.patternId) as Pattern;
    validateHeadway(headway, pattern, path);

    const trainCount = getMaxTrainCount(headway);
    const lineTrainCount = (trainCountsByLineId.get(headway.lineId) ?? 0) + trainCount;
    trainCountsByLineId.set(headway.lineId, lineTrainCount);
    stopTimeCount += trainCount * pattern.stationIds.length;
    if (lineTrainCount > MAX_TRAIN_COUNT_PER_LINE) {
      const reason = `takes line "${headway.lineId}" above ${MAX_TRAIN_COUNT_PER_LINE} trains`;
      rejectValue(`${path}.minutes`, headway.minutes, reason);
    }
    if (stopTimeCount > MAX_STOP_TIME_COUNT) {
      const reason = `takes the timetable above ${MAX_STOP_TIME_COUNT} stop times`;
      rejectValue(`${path}.minutes`, headway.minutes, reason);
    }
  });
}

/** Checks that trains follow their line, stay within the service day and are bounded in number. */
export function validateTimetable(document: NetworkDocument, sequences: LineSequences): void {
  document.services.forEach(({ startDate, endDate }, index) => {
    if (endDate < startDate) {
      rejectValue(`services[${index}].endDate`, endDate, `is before startDate "${startDate}"`);
    }
  });
  document.patterns.forEach((pattern, index) => {
    validateStopOrder(pattern, `patterns[${index}]`, sequences);
    validateStopTimes(pattern, `patterns[${index}]`);
  });
  validateHeadways(document);
}
