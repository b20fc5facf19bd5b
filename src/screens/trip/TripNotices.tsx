import { useTranslation } from 'react-i18next';
import { Callout } from '../../components';
import {
  getCalendarDayStart,
  getRideLegs,
  type JourneySelection,
  type PlannedTripSummary,
  type TripTiming,
} from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useTimedValue } from '../../hooks/useTimedValue';
import { formatDay, formatTime } from '../../i18n';

interface NoticeProps {
  summary: PlannedTripSummary;
  onSelect: (selection: JourneySelection) => void;
}

interface TripNoticesProps extends NoticeProps {
  timing: TripTiming;
  onShowNext: () => void;
}

/** What the rider should know before choosing a train. Usually it renders nothing. */
export function TripNotices({ timing, summary, onSelect, onShowNext }: TripNoticesProps) {
  const { t } = useTranslation();
  const [firstRide] = getRideLegs(summary.selected.journey);
  const hasDeparted = useTimedValue(now => firstRide.departAt < now);

  return (
    <>
      {hasDeparted && (
        <Callout
          icon="history"
          title={t('trip.departed', { time: formatTime(firstRide.departAt) })}
          action={{ label: t('trip.showNext'), onPress: onShowNext }}
        />
      )}
      {summary.missesArriveBy && timing.mode === 'arriveBy' && (
        <Callout
          tone="warning"
          icon="clock-alert-outline"
          title={t('trip.missesArriveBy', { time: formatTime(timing.instant) })}
          body={t('trip.earliestShown')}
        />
      )}
      <LastConnectionNotice summary={summary} onSelect={onSelect} />
      <AlternativeRouteNotice summary={summary} onSelect={onSelect} />
    </>
  );
}

function LastConnectionNotice({ summary, onSelect }: NoticeProps) {
  const { t } = useTranslation();
  const todayStart = useTimedValue(getCalendarDayStart);
  const { lastConnection, isNextServiceDay, selected, journeys } = summary;

  if (isNextServiceDay) {
    const { departAt } = journeys.at(0) ?? selected.journey;
    const sentences = [
      lastConnection && t('trip.lastConnectionWas', { time: formatTime(lastConnection.departAt) }),
      t('trip.firstConnection', {
        day: formatDay(t, departAt, todayStart),
        time: formatTime(departAt),
      }),
    ];
    return (
      <Callout
        tone="warning"
        icon="weather-night"
        title={t('trip.noConnection')}
        body={sentences.filter(Boolean).join(' ')}
      />
    );
  }
  if (!lastConnection) {
    return null;
  }
  const isSelected = lastConnection.departAt === selected.journey.departAt;
  return (
    <Callout
      icon="weather-night"
      title={t('trip.lastConnection', { time: formatTime(lastConnection.departAt) })}
      action={
        isSelected
          ? undefined
          : { label: t('trip.showJourney'), onPress: () => onSelect(lastConnection) }
      }
    />
  );
}

function AlternativeRouteNotice({ summary: { alternative, selected }, onSelect }: NoticeProps) {
  const { t } = useTranslation();
  const { getStationName } = useNames();
  if (!alternative) {
    return null;
  }
  const { gainMinutes, viaStationId, option } = alternative;
  const hasFewerTransfers =
    getRideLegs(option.journey).length < getRideLegs(selected.journey).length;
  const station = getStationName(viaStationId);
  const title =
    gainMinutes >= 1
      ? t('trip.alternative.earlier', { count: gainMinutes, station })
      : t(`trip.alternative.${hasFewerTransfers ? 'fewerChanges' : 'usual'}`, { station });
  return (
    <Callout
      tone="accent"
      icon="call-split"
      title={title}
      action={{ label: t('trip.alternative.show'), onPress: () => onSelect(option.journey) }}
    />
  );
}
