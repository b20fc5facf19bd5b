import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/AppContext';
import { getRideLegs, getServiceDate, type PlannedTripSummary } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { formatDate, formatDistance, formatFare, formatTime, joinCaption } from '../../i18n';
import { getJourneyParams } from '../../navigation/getJourneyParams';
import { getTripUrl } from '../../navigation/links';

/** Returns a function that shares the selected journey as text with a link that pins it. */
export function useShareTrip({ fareInr, selected }: PlannedTripSummary) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { getStationName } = useNames();
  const { departAt, arriveAt } = selected.journey;
  const params = getJourneyParams(selected.journey);

  return function shareTrip(): Promise<void> {
    const transfers = getRideLegs(selected.journey)
      .slice(0, -1)
      .map(leg => t('trip.changeAt', { station: getStationName(leg.destinationId) }));
    const text = t('trip.shareText', {
      trip: t('common.fromToLabel', {
        from: getStationName(params.originId),
        to: getStationName(params.destinationId),
      }),
      day: formatDate(t, getServiceDate(departAt)),
      departure: formatTime(departAt),
      arrival: formatTime(arriveAt),
      details: joinCaption(t, [
        formatFare(fareInr),
        formatDistance(t, selected.distanceKm, 1),
        ...transfers,
      ]),
    });
    // The link is not interpolated, because a direction isolate would become part of it.
    return device.shareText(`${text}\n${getTripUrl(params)}`);
  };
}
