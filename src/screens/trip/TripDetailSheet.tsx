import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Sheet, Text } from '../../components';
import type { PlannedTripSummary } from '../../domain';
import { formatFare } from '../../i18n';
import { spacing } from '../../theme';

interface TripDetailSheetProps {
  summary: PlannedTripSummary;
  onClose: () => void;
}

/** How the fare and the typical time come about. */
export function TripDetailSheet({
  summary: { fareInr, operatorFareInr, selected },
  onClose,
}: TripDetailSheetProps) {
  const { t } = useTranslation();
  const { rideMinutes, transferMinutes, waitMinutes } = selected.travelTimeParts;
  const formatMinutes = (count: number) => t('common.minutes', { count });

  return (
    <Sheet title={t('trip.details.title')} onClose={onClose}>
      <DetailRow isTotal label={t('trip.details.fare')} value={formatFare(fareInr)} />
      {operatorFareInr !== null && (
        <Text>{t('trip.operatorFare', { fare: formatFare(operatorFareInr) })}</Text>
      )}
      <Text variant="caption" color="textSecondary">
        {t('trip.details.fareNote')}
      </Text>
      <Divider />
      <DetailRow
        isTotal
        label={t('trip.details.total')}
        value={formatMinutes(selected.travelMinutes)}
      />
      <DetailRow label={t('trip.details.ride')} value={formatMinutes(rideMinutes)} />
      <DetailRow label={t('trip.details.transfer')} value={formatMinutes(transferMinutes)} />
      <DetailRow label={t('trip.details.wait')} value={formatMinutes(waitMinutes)} />
      <Text variant="caption" color="textSecondary">
        {t('trip.details.timeNote')}
      </Text>
    </Sheet>
  );
}

function DetailRow({
  label,
  value,
  isTotal = false,
}: {
  label: string;
  value: string;
  isTotal?: boolean;
}) {
  const variant = isTotal ? 'heading' : 'body';
  return (
    <View accessible style={styles.row}>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant}>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
