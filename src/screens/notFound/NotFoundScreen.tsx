import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="link-variant-off"
        title={t('common.notFound.title')}
        body={t('common.notFound.body')}
        action={{
          label: t('common.goHome'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
        }}
      />
    </Screen>
  );
}
