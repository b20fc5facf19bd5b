import { useTranslation } from 'react-i18next';
import {
  getCalendarDayStart,
  type PlannedTripSummary,
  type TripSummaryRequest,
} from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useTimedValue } from '../../hooks/useTimedValue';
import { formatDay, formatTime, joinCaption } from '../../i18n';

/** Returns the title and subtitle of Trip result. A journey that is not today's names its day. */
export function useTripHeader(request: TripSummaryRequest, { selected }: PlannedTripSummary) {
  const { t } = useTranslation();
  const { getStationName } = useNames();
  const todayStart = useTimedValue(getCalendarDayStart);
  const { departAt } = selected.journey;
  const { timing, selection } = request;
  const day = getCalendarDayStart(departAt) !== todayStart && formatDay(t, departAt, todayStart);

  function describeTiming() {
    if (timing.mode !== 'leaveNow') {
      return t(`trip.timing.${timing.mode}`, { time: formatTime(timing.instant) });
    }
    return selection || day
      ? t('trip.timing.leaveAt', { time: formatTime(departAt) })
      : t('trip.timing.leaveNow');
  }

  return {
    title: getStationName(request.destinationId),
    subtitle: joinCaption(t, [
      t('trip.from', { station: getStationName(request.originId) }),
      day,
      describeTiming(),
    ]),
  };
}
