import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout, ListCard, Screen, Section, Text } from '../../components';
import type { Phase } from '../../domain';
import { useNetwork } from '../../hooks/useNetwork';
import { formatDate } from '../../i18n';
import { spacing } from '../../theme';
import { ProgressCard } from './ProgressCard';
import { RouteRow } from './RouteRow';

export function PhasesScreen() {
  const { t } = useTranslation();
  const { phases, phasesAsOf } = useNetwork().document;
  return (
    <Screen
      title={t('phases.title')}
      subtitle={t('phases.asOf', { date: formatDate(t, phasesAsOf, 'month') })}>
      <ProgressCard />
      {phases.map(phase => (
        <PhaseSection key={phase.number} phase={phase} />
      ))}
    </Screen>
  );
}

function PhaseSection({ phase }: { phase: Phase }) {
  const { t } = useTranslation();
  const title = t('common.phase', { number: phase.number });
  const quotedDistance = t('common.kilometers', { distance: phase.publishedKm });
  return (
    <Section title={title}>
      {!phase.isSanctioned && <ProposalNotice phase={phase} />}
      <ListCard>
        {phase.routes.map(route => (
          <RouteRow key={route.id} route={route} isProposal={!phase.isSanctioned} />
        ))}
      </ListCard>
      {phase.routes.every(route => route.status === 'open') && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t('phases.quotedLength', { distance: quotedDistance, phase: title })}
        </Text>
      )}
      {phase.routes.some(route => route.status === 'construction') && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t('phases.constructionNote')}
        </Text>
      )}
    </Section>
  );
}

function ProposalNotice({ phase: { publishedKm, announcedOn } }: { phase: Phase }) {
  const { t } = useTranslation();
  const distance = t('common.kilometers', { distance: publishedKm });
  return (
    <Callout
      tone="warning"
      icon="lightbulb-outline"
      title={t('phases.proposal.title')}
      body={
        announcedOn
          ? t('phases.proposal.announced', { distance, date: formatDate(t, announcedOn, 'month') })
          : t('phases.proposal.undated', { distance })
      }
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
});
