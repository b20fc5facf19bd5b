import { useNavigation } from '@react-navigation/native';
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
  const nearest = useNearestStation();
  const { station, distanceKm, location } = nearest;
  const { weekday, time } = useTimedValue(now => ({
    weekday: getLocalTime(now).weekday,
    time: formatTime(now),
  }));
  const weekdayTime = t('home.weekdayTime', { weekday: formatWeekday(t, weekday, 'short'), time });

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
      <Button
        icon="magnify"
        label={t('common.planTrip')}
        onPress={() => navigation.navigate('Planner')}
      />
      <ServiceNotices />
      <ExpiredTimetableNotice />
      {station && distanceKm !== null ? (
        <NearestStationCard
          stationId={station.id}
          distanceKm={distanceKm}
          isApproximate={location.isApproximate}
        />
      ) : (
        <ChosenStationCard nearest={nearest} />
      )}
      <SavedTripSection />
    </Screen>
  );
}
