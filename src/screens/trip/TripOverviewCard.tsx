import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, MetricGroup, Text, TripMap, type Metric } from '../../components';
import type { PlannedTripSummary } from '../../domain';
import { formatDistance, formatFare, joinLabel } from '../../i18n';
import { spacing } from '../../theme';

interface TripOverviewCardProps {
  summary: PlannedTripSummary;
  onShowDetails: () => void;
}

function createMetric(label: string, value: string, spokenValue = value): Metric {
  return { label, value, accessibilityLabel: joinLabel([label, spokenValue]) };
}

/** The route on the map, above the fare, the time and the distance. */
export function TripOverviewCard({ summary, onShowDetails }: TripOverviewCardProps) {
  const { t } = useTranslation();
  const { fareInr, operatorFareInr, selected } = summary;
  const minutes = { count: selected.travelMinutes };
  const metrics = [
    fareInr > 0
      ? createMetric(t('trip.fare'), formatFare(fareInr))
      : createMetric(t('trip.onFoot'), t('trip.noFare')),
    createMetric(
      t('trip.typicalTime'),
      t('common.minutes', minutes),
      t('common.minutesLabel', minutes),
    ),
  ];
  if (selected.distanceKm > 0) {
    metrics.push(createMetric(t('trip.distance'), formatDistance(t, selected.distanceKm, 1)));
  }

  return (
    <Card>
      <TripMap legs={selected.journey.legs} style={styles.map} />
      <MetricGroup metrics={metrics} onPress={onShowDetails} />
      {operatorFareInr !== null && (
        <Text variant="caption" color="textSecondary" isCentered style={styles.operatorFare}>
          {t('trip.operatorFare', { fare: formatFare(operatorFareInr) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 176 },
  operatorFare: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
