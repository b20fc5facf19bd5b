import type { Headway } from '../network';
import { parseServiceTime } from './time';

/** Returns the start of each train of the headway, in seconds since midnight. */
export function getStartTimesSec({ fromTime, toTime, minutes }: Headway): number[] {
  const fromSec = parseServiceTime(fromTime);
  const toSec = parseServiceTime(toTime);
  if (fromSec === toSec) {
    return [fromSec];
  }
  const startTimesSec: number[] = [];
  for (let startSec = fromSec; startSec <= toSec;) {
    startTimesSec.push(startSec);
    startSec = fromSec + Math.round(startTimesSec.length * minutes * 60);
  }
  return startTimesSec;
}
