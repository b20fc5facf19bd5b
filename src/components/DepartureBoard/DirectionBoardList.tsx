import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDirectionBoards, getLine, type DirectionBoard } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { useTimedValue } from '../../hooks/useTimedValue';
import { formatTime, joinLabel } from '../../i18n';
import { spacing } from '../../theme';
import { Callout } from '../Callout';
import { DividedList } from '../Card';
import { LineBadge } from '../LineBadge';
import { ListRow } from '../ListRow';
import { DepartureRow } from './DepartureRow';

const DEPARTURES_PER_DIRECTION = 3;

/** The next trains from a station, a row for each direction, or the notice that service has ended. */
export function DirectionBoardList({ stationId }: { stationId: string }) {
  const network = useNetwork();
  const boards = useTimedValue(now =>
    getDirectionBoards(network, stationId, now, DEPARTURES_PER_DIRECTION),
  );

  if (boards.every(board => board.departures.length === 0)) {
    return <ServiceEndedNotice boards={boards} />;
  }
  return (
    <DividedList>
      {boards.map(board => {
        const key = `${board.lineId}/${board.direction}`;
        const [departure, ...laterDepartures] = board.departures;
        return departure ? (
          <DepartureRow key={key} departure={departure} laterDepartures={laterDepartures} />
        ) : (
          <EndedDirectionRow key={key} board={board} />
        );
      })}
    </DividedList>
  );
}

function useServiceEndedText(boards: DirectionBoard[]): string {
  const { t } = useTranslation();
  const firstTrainInstants = boards.flatMap(board => board.nextFirstTrainAt ?? []);
  return firstTrainInstants.length > 0
    ? t('common.board.ended', { time: formatTime(Math.min(...firstTrainInstants)) })
    : t('common.board.noService');
}

/** Says that no train is left today on any of `boards`, and when the first one runs. */
export function ServiceEndedNotice({ boards }: { boards: DirectionBoard[] }) {
  return (
    <View style={styles.notice}>
      <Callout icon="weather-night" title={useServiceEndedText(boards)} />
    </View>
  );
}

export function EndedDirectionRow({ board }: { board: DirectionBoard }) {
  const { t } = useTranslation();
  const network = useNetwork();
  const { getStationName, getLineName } = useNames();
  const title = t('common.board.to', { station: getStationName(board.lineTerminusId) });
  const subtitle = useServiceEndedText([board]);
  return (
    <ListRow
      aria-label={joinLabel([getLineName(board.lineId), title, subtitle])}
      leading={<LineBadge line={getLine(network, board.lineId)} />}
      title={title}
      subtitle={subtitle}
    />
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md },
});
