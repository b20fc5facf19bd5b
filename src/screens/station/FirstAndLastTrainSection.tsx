import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, LineBadge, Section, Text } from '../../components';
import { getFirstAndLastTrains, getLine, type FirstAndLastTrain } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { useTimedValue } from '../../hooks/useTimedValue';
import { formatTime, joinLabel } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';

export function FirstAndLastTrainSection({ stationId }: { stationId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const network = useNetwork();
  const entries = useTimedValue(now => getFirstAndLastTrains(network, stationId, now));

  return (
    entries.length > 0 && (
      <Section title={t('station.firstAndLast')}>
        <Card isPadded style={styles.card}>
          {entries.map(entry => (
            <FirstAndLastTrainRow key={`${entry.lineId}/${entry.direction}`} {...entry} />
          ))}
        </Card>
      </Section>
    )
  );
}

function FirstAndLastTrainRow({ lineId, lineTerminusId, firstAt, lastAt }: FirstAndLastTrain) {
  const { t } = useTranslation();
  const styles = useStyles();
  const network = useNetwork();
  const { getLineName, getStationName } = useNames();
  const title = t('common.board.to', { station: getStationName(lineTerminusId) });
  const first = formatTime(firstAt);
  const last = formatTime(lastAt);

  return (
    <View
      accessible
      role="group"
      aria-label={joinLabel([
        getLineName(lineId),
        title,
        t('station.firstAndLastLabel', { first, last }),
      ])}
      style={styles.row}>
      <LineBadge line={getLine(network, lineId)} size="small" />
      <View style={styles.texts}>
        <Text style={styles.title}>{title}</Text>
        <Text variant="time">{t('common.range', { from: first, to: last })}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: isLargeText
    ? { flex: 1 }
    : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: isLargeText ? {} : { flex: 1 },
}));
