import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AdSlot,
  Button,
  ExpiredTimetableNotice,
  IconButton,
  Screen,
  ServiceNotices,
} from '../../components';
import { getLocalTime } from '../../domain';
import { useNearestStation } from '../../hooks/useNearestStation';
import { useTimedValue } from '../../hooks/useTimedValue';
import { formatTime, formatWeekday, joinCaption } from '../../i18n';
import { ChosenStationCard } from './ChosenStationCard';
import { NearestStationCard } from './NearestStationCard';
import { SavedTripSection } from './SavedTripSection';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HomeLayout>
      <Button
        icon="magnify"
        label={t('common.planTrip')}
        onPress={() => navigation.navigate('Planner')}
      />
      <ServiceNotices />
      <ExpiredTimetableNotice />
      <StationCard />
      <SavedTripSection />
    </HomeLayout>
  );
}

/** Holds the header's clock, so that a new minute does not re-render `children`. */
function HomeLayout({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const weekdayTime = useTimedValue(now =>
    t('home.weekdayTime', {
      weekday: formatWeekday(t, getLocalTime(now).weekday, 'short'),
      time: formatTime(now),
    }),
  );
  return (
    <Screen
      title={t('common.appName')}
      subtitle={joinCaption(t, [t('home.network'), weekdayTime])}
      hasBackButton={false}
      trailing={
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      ad={<AdSlot />}>
      {children}
    </Screen>
  );
}

function StationCard() {
  const nearest = useNearestStation();
  const { station, distanceKm, location } = nearest;
  return station && distanceKm !== null ? (
    <NearestStationCard
      stationId={station.id}
      distanceKm={distanceKm}
      isApproximate={location.isApproximate}
    />
  ) : (
    <ChosenStationCard nearest={nearest} />
  );
}
