import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  DepartureRow,
  EndedDirectionRow,
  ListCard,
  Section,
  ServiceEndedNotice,
  Text,
} from '../../components';
import { getDirectionBoards, getNextDepartures } from '../../domain';
import { useNetwork } from '../../hooks/useNetwork';
import { useTimedValue } from '../../hooks/useTimedValue';
import { spacing } from '../../theme';

const DEPARTURE_COUNT = 6;

export function DepartureSection({ stationId }: { stationId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const network = useNetwork();
  const { departures, boards } = useTimedValue(now => ({
    departures: getNextDepartures(network, stationId, now, DEPARTURE_COUNT),
    boards: getDirectionBoards(network, stationId, now, 1),
  }));

  return (
    <Section
      title={t('station.nextDepartures')}
      action={{
        label: t('station.timetable.title'),
        onPress: () => navigation.navigate('Timetable', { stationId }),
      }}>
      {departures.length === 0 ? (
        <Card>
          <ServiceEndedNotice boards={boards} />
        </Card>
      ) : (
        <ListCard>
          {departures.map(departure => (
            <DepartureRow key={departure.tripId} departure={departure} />
          ))}
          {boards
            .filter(board => board.departures.length === 0)
            .map(board => (
              <EndedDirectionRow key={`${board.lineId}/${board.direction}`} board={board} />
            ))}
          <Text variant="overline" color="textSecondary" style={styles.note}>
            {t('common.board.scheduled')}
          </Text>
        </ListCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
