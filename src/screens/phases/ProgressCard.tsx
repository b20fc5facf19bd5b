import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../components';
import { getOpenLengthKm, getOpenLines, type BuildStatus, type Phase } from '../../domain';
import { useNetwork } from '../../hooks/useNetwork';
import { formatDistance } from '../../i18n';
import { spacing, useTheme } from '../../theme';

const UNBUILT_COLORS = { construction: 'construction', planned: 'border' } as const;
const UNBUILT_STATUSES = ['construction', 'planned'] as const;

function getRouteLengthKm(phases: Phase[], statuses: readonly BuildStatus[]): number {
  return phases
    .flatMap(phase => phase.routes)
    .filter(route => statuses.includes(route.status))
    .reduce((totalKm, route) => totalKm + (route.lengthKm ?? 0), 0);
}

/** The open length, and a bar that compares it with what the sanctioned phases will add. */
export function ProgressCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const network = useNetwork();
  const phases = network.document.phases.filter(phase => phase.isSanctioned);
  const openKm = getOpenLengthKm(network);
  const unbuiltParts = UNBUILT_STATUSES.map(status => ({
    id: status,
    lengthKm: getRouteLengthKm(phases, [status]),
    colorHex: colors[UNBUILT_COLORS[status]],
  })).filter(({ lengthKm }) => lengthKm > 0);

  return (
    <Card isPadded style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={t('lines.openLength', { distance: formatDistance(t, openKm, 1) })}
        style={styles.total}>
        <Text variant="display">{openKm.toFixed(1)}</Text>
        <Text variant="heading">{t('phases.openUnit')}</Text>
      </View>
      <View aria-hidden style={styles.bar}>
        {[...getOpenLines(network), ...unbuiltParts].map(({ id, lengthKm, colorHex }) => (
          <View key={id} style={[styles.segment, { flex: lengthKm, backgroundColor: colorHex }]} />
        ))}
      </View>
      {phases.map(phase => (
        <RemainingLength key={phase.number} phase={phase} />
      ))}
      <View style={styles.legend}>
        {unbuiltParts.map(({ id, lengthKm, colorHex }) => (
          <View key={id} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colorHex }]} />
            <Text variant="caption" color="textSecondary" style={styles.legendText}>
              {t(`phases.lengthByStatus.${id}`, { distance: formatDistance(t, lengthKm, 1) })}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function RemainingLength({ phase }: { phase: Phase }) {
  const { t } = useTranslation();
  const lengthKm = getRouteLengthKm([phase], UNBUILT_STATUSES);
  return (
    lengthKm > 0 && (
      <Text variant="label">
        {t('phases.remaining', {
          distance: formatDistance(t, lengthKm, 1),
          phase: t('common.phase', { number: phase.number }),
        })}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 12, borderRadius: spacing.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendText: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
