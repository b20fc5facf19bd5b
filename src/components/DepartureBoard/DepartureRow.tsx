import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getLine, getLineTerminusId, type Departure } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { useTimedValue } from '../../hooks/useTimedValue';
import { formatTime, joinCaption, joinLabel } from '../../i18n';
import { Countdown, getCountdownLabel, getCountdownValue, type CountdownValue } from '../Countdown';
import { LineBadge } from '../LineBadge';
import { ListRow } from '../ListRow';
import { StatusLabel } from '../StatusLabel';
import { Text } from '../Text';

interface DepartureRowProps {
  departure: Departure;
  /** The following trains in this direction. Without them the row shows its own clock time. */
  laterDepartures?: Departure[];
}

/** One train and its countdown. It re-renders only when a number that it shows changes. */
export const DepartureRow = memo(DepartureRowContent, isEqual);

function DepartureRowContent({ departure, laterDepartures }: DepartureRowProps) {
  const { t } = useTranslation();
  const network = useNetwork();
  const { getStationName, getLineName } = useNames();
  const [countdown, ...laterCountdowns] = useTimedValue(now =>
    [departure, ...(laterDepartures ?? [])].map(({ departAt }) => getCountdownValue(departAt, now)),
  );

  const title = t('common.board.to', { station: getStationName(departure.terminusId) });
  const platform =
    departure.platform !== '' && t('common.platform', { platform: departure.platform });
  const clockTime =
    !laterDepartures && countdown.kind !== 'clockTime' && formatTime(departure.departAt);
  const lineTerminusId = getLineTerminusId(network, departure.lineId, departure.direction);
  const shortTurnNote =
    departure.isShortTurn &&
    t('common.board.endsBefore', { station: getStationName(lineTerminusId) });

  function describeLaterTrains(formatCountdown: (value: CountdownValue) => string) {
    const times = laterCountdowns.map(formatCountdown).join(t('common.board.listSeparator'));
    return times ? t('common.board.then', { times }) : t('common.board.lastTrain');
  }

  return (
    <ListRow
      aria-label={joinLabel([
        getLineName(departure.lineId),
        title,
        shortTurnNote,
        platform,
        getCountdownLabel(t, countdown),
        laterDepartures && describeLaterTrains(value => getCountdownLabel(t, value)),
      ])}
      leading={<LineBadge line={getLine(network, departure.lineId)} />}
      title={title}
      titleAccessory={shortTurnNote && <StatusLabel tone="warning" label={shortTurnNote} />}
      subtitle={joinCaption(t, [platform, clockTime])}
      subtitleVariant="overline"
      trailing={
        <>
          <Countdown value={countdown} />
          {laterDepartures && (
            <Text variant="overline" color="textSecondary">
              {describeLaterTrains(value =>
                value.kind === 'minutes' ? String(value.minutes) : getCountdownLabel(t, value),
              )}
            </Text>
          )}
        </>
      }
    />
  );
}
