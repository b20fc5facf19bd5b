import { useNavigation } from '@react-navigation/native';
import { useMemo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, UnplannedTripScreen } from '../../components';
import { useServices, useStores } from '../../context/AppContext';
import { getRideLegs, type PlannedJourney } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { getJourneyParams } from '../../navigation/getJourneyParams';
import type { JourneyParams } from '../../navigation/types';
import { findJourney } from './findJourney';

interface JourneyResolverProps {
  title: string;
  params: JourneyParams;
  /** Gets a journey with at least one ride, and is mounted again for a different journey. */
  component: ComponentType<{ journey: PlannedJourney }>;
}

/** Finds the journey of `params` once, and shows it or says why there is none to follow. */
export function JourneyResolver({ title, params, component: Content }: JourneyResolverProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { alert, network } = useStores();
  const { getStationName } = useNames();
  const result = useMemo(
    () =>
      findJourney(network.getState().network, alert.state.getState().alert, params, clock.now()),
    [alert, clock, network, params],
  );

  if (result.status !== 'planned') {
    return <UnplannedTripScreen reason={result} />;
  }
  if (getRideLegs(result.journey).length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="walk"
          title={t('ride.walkOnly.title')}
          body={t('ride.walkOnly.body', {
            origin: getStationName(params.originId),
            destination: getStationName(params.destinationId),
          })}
          action={{
            label: t('common.planTrip'),
            onPress: () => navigation.navigate('Planner', {}, { pop: true }),
          }}
        />
      </Screen>
    );
  }
  const journeyKey = Object.values(getJourneyParams(result.journey)).join();
  return <Content key={journeyKey} journey={result.journey} />;
}
