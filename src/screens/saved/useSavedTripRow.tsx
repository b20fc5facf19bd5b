import { useTranslation } from 'react-i18next';
import { IconTile, LineBadgeGroup, Text, type ListRowContentProps } from '../../components';
import {
  getCalendarDayStart,
  getLine,
  getRideLegs,
  getServiceDayStart,
  planTrip,
  type Network,
} from '../../domain';
import { useNetwork } from '../../hooks/useNetwork';
import { useTimedValue } from '../../hooks/useTimedValue';
import { formatDay, formatFare, formatTime, joinCaption, joinLabel } from '../../i18n';
import type { SavedTrip } from '../../stores/savedTrips/savedTrip';
import { useSavedTripNames } from './useSavedTripNames';

/** Plans `trip` and keeps only what its row shows, so that the row re-renders when that changes. */
function getNextDeparture(network: Network, { originId, destinationId }: SavedTrip, now: number) {
  const plan = planTrip(network, { originId, destinationId, departAt: now });
  if (plan.status !== 'planned') {
    return plan;
  }
  const journeys = plan.routeOptions.map(option => option.journey);
  const journeyToday = journeys.find(
    ({ departAt }) => getServiceDayStart(departAt) === getServiceDayStart(now),
  );
  const journey = journeyToday ?? journeys[0];
  return {
    status: plan.status,
    fare: formatFare(plan.fareInr),
    time: formatTime(journey.departAt),
    dayStart: getCalendarDayStart(journey.departAt),
    todayStart: getCalendarDayStart(now),
    lineIds: getRideLegs(journey).map(leg => leg.lineId),
  };
}

/** Returns the content and the accessibility label of a saved trip's row, on current data. */
export function useSavedTripRow(trip: SavedTrip): { content: ListRowContentProps; label: string } {
  const { t } = useTranslation();
  const network = useNetwork();
  const { from, to, route, title } = useSavedTripNames()(trip);
  const next = useTimedValue(now => getNextDeparture(network, trip, now));
  const spokenName = joinLabel([trip.label, t('common.fromToLabel', { from, to })]);
  const routeCaption = trip.label && route;

  if (next.status !== 'planned') {
    const reason =
      next.status === 'unknownStation'
        ? t('saved.stationRemoved', { station: next.stationId === trip.originId ? from : to })
        : t(`common.unplanned.${next.status}.title`);
    return {
      label: joinLabel([spokenName, reason]),
      content: {
        leading: <IconTile icon="alert-outline" tone="warning" />,
        title,
        subtitle: joinCaption(t, [routeCaption, reason]),
      },
    };
  }

  const day = next.dayStart !== next.todayStart && formatDay(t, next.dayStart, next.todayStart);
  return {
    label: joinLabel([spokenName, t('saved.nextTrain', { time: next.time }), day, next.fare]),
    content: {
      leading: <IconTile icon="bookmark-outline" />,
      title,
      titleAccessory: (
        <LineBadgeGroup size="small" lines={next.lineIds.map(id => getLine(network, id))} />
      ),
      subtitle: routeCaption,
      trailing: (
        <>
          {day && (
            <Text variant="tag" color="textSecondary">
              {day}
            </Text>
          )}
          <Text variant="bodyStrong">{next.time}</Text>
          <Text variant="caption" color="textSecondary">
            {next.fare}
          </Text>
        </>
      ),
    },
  };
}
