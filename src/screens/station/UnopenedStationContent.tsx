import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BuildStatusLabel,
  Button,
  EmptyState,
  ListCard,
  Section,
  StatusLabel,
} from '../../components';
import type { Station } from '../../domain';
import { useNetwork } from '../../hooks/useNetwork';
import { spacing } from '../../theme';
import { RouteRow } from '../phases/RouteRow';

export function UnopenedStationContent({ station }: { station: Station }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeRows = useNetwork().document.phases.flatMap(phase =>
    phase.routes
      .filter(route => route.stationIds.includes(station.id))
      .map(route => <RouteRow key={route.id} route={route} isProposal={!phase.isSanctioned} />),
  );

  return (
    <>
      <EmptyState
        icon="progress-wrench"
        title={t('common.unplanned.stationNotOpen.title')}
        body={t('station.notOpen.body')}>
        <View style={styles.labels}>
          <StatusLabel label={t('common.phase', { number: station.phase })} />
          <BuildStatusLabel status={station.status} />
        </View>
      </EmptyState>
      {routeRows.length > 0 && (
        <Section title={t('station.notOpen.corridor', { count: routeRows.length })}>
          <ListCard>{routeRows}</ListCard>
        </Section>
      )}
      <Button
        variant="tonal"
        label={t('phases.showAll')}
        onPress={() => navigation.navigate('Phases', undefined, { pop: true })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
