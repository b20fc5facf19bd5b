import { useTranslation } from 'react-i18next';
import {
  getCalendarDayStart,
  type PlannedTripSummary,
  type TripSummaryRequest,
} from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useTimedValue } from '../../hooks/useTimedValue';
import { formatDay, formatTime, joinCaption } from '../../i18n';

/** Returns the title and subtitle of Trip result. A time that is not today's has its day. */
export function useTripHeader(request: TripSummaryRequest, { selected }: PlannedTripSummary) {
  const { t } = useTranslation();
  const { getStationName } = useNames();
  const todayStart = useTimedValue(getCalendarDayStart);
  const { timing, selection } = request;
  const instant = timing.mode === 'leaveNow' ? selected.journey.departAt : timing.instant;
  const day = getCalendarDayStart(instant) !== todayStart && formatDay(t, instant, todayStart);
  const mode = timing.mode === 'leaveNow' && (selection || day) ? 'leaveAt' : timing.mode;

  return {
    title: getStationName(request.destinationId),
    subtitle: joinCaption(t, [
      t('trip.from', { station: getStationName(request.originId) }),
      day,
      t(`trip.timing.${mode}`, { time: formatTime(instant) }),
    ]),
  };
}
