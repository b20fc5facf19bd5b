import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, ScreenFooter } from '../../components';
import { useStores } from '../../context/AppContext';
import type { StationPair, TripTiming } from '../../domain';
import { useNetwork } from '../../hooks/useNetwork';
import type { ScreenProps } from '../../navigation/types';
import { NearestOriginChip } from './NearestOriginChip';
import { RecentTripSection } from './RecentTripSection';
import { TimePickerSheet } from './TimePickerSheet';
import { TimingSection } from './TimingSection';
import { TripEndsCard } from './TripEndsCard';

export function PlannerScreen({ navigation, route }: ScreenProps<'Planner'>) {
  const { t } = useTranslation();
  const { recentTrips } = useStores();
  const { stationsById } = useNetwork();
  const [timing, setTiming] = useState<TripTiming>({ mode: 'leaveNow' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { originId, destinationId } = route.params ?? {};
  const trip =
    originId && destinationId && originId !== destinationId ? { originId, destinationId } : null;
  const canFindRoute =
    trip !== null && stationsById.has(trip.originId) && stationsById.has(trip.destinationId);

  function openTrip(tripEnds: StationPair) {
    void recentTrips.addTrip(tripEnds);
    const timingParams = timing.mode === 'leaveNow' ? {} : { [timing.mode]: timing.instant };
    navigation.navigate('Trip', { ...tripEnds, ...timingParams });
  }

  return (
    <Screen
      title={t('planner.title')}
      footer={
        <ScreenFooter>
          <Button
            label={t('planner.findRoute')}
            isDisabled={!canFindRoute}
            onPress={() => trip && openTrip(trip)}
          />
        </ScreenFooter>
      }
      sheet={
        isPickerOpen &&
        timing.mode !== 'leaveNow' && (
          <TimePickerSheet
            title={t(`planner.modes.${timing.mode}`)}
            instant={timing.instant}
            onChange={instant => setTiming({ ...timing, instant })}
            onClose={() => setIsPickerOpen(false)}
          />
        )
      }>
      <TripEndsCard
        originId={originId}
        destinationId={destinationId}
        onEdit={purpose => navigation.navigate('StationSearch', { purpose })}
        onSwap={() => navigation.setParams({ originId: destinationId, destinationId: originId })}
      />
      <NearestOriginChip
        originId={originId}
        onSelect={stationId => navigation.setParams({ originId: stationId })}
      />
      <TimingSection
        timing={timing}
        onChange={setTiming}
        onOpenPicker={() => setIsPickerOpen(true)}
      />
      <RecentTripSection onSelect={openTrip} />
    </Screen>
  );
}
