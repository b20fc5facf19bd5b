import { getLocalTime, type Departure } from '../../../domain';

const FOOTNOTE_MARKS = 'abcdefghijklmnopqrstuvwxyz';

export interface TimetableHour {
  hour: number;
  departures: Departure[];
  /** The termini of this hour's short turns. A terminus keeps its mark all day. */
  footnotes: { terminusId: string; mark: string }[];
}

/** Groups one service day's departures, which are in time order, by their hour on the clock. */
export function groupByHour(dayDepartures: Departure[]): TimetableHour[] {
  const getHour = ({ departAt }: Departure) => getLocalTime(departAt).hour;
  const shortTurns = dayDepartures.filter(({ isShortTurn }) => isShortTurn);
  const footnotes = [...new Set(shortTurns.map(({ terminusId }) => terminusId))].map(
    (terminusId, index) => ({ terminusId, mark: FOOTNOTE_MARKS[index] }),
  );

  return [...new Set(dayDepartures.map(getHour))].map(hour => {
    const departures = dayDepartures.filter(departure => getHour(departure) === hour);
    return {
      hour,
      departures,
      footnotes: footnotes.filter(({ terminusId }) =>
        departures.some(departure => departure.terminusId === terminusId),
      ),
    };
  });
}
