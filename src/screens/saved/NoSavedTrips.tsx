import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';

export function NoSavedTrips() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t('saved.emptyTitle')}
      body={t('saved.emptyBody')}
      action={{ label: t('saved.planTrip'), onPress: () => navigation.navigate('Planner') }}
    />
  );
}
