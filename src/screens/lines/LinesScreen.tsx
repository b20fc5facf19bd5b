import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AdSlot, Card, IconTile, ListRow, Screen } from '../../components';
import { getOpenLengthKm, getOpenLines } from '../../domain';
import { useNetwork } from '../../hooks/useNetwork';
import { formatDistance, joinCaption } from '../../i18n';
import { LineCard } from './LineCard';

export function LinesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const network = useNetwork();

  return (
    <Screen
      title={t('common.tabs.Lines')}
      subtitle={joinCaption(t, [
        t('lines.stationCount', { count: network.openStations.length }),
        t('lines.openLength', { distance: formatDistance(t, getOpenLengthKm(network), 1) }),
      ])}
      hasBackButton={false}
      ad={<AdSlot />}>
      {getOpenLines(network).map(line => (
        <LineCard key={line.id} line={line} />
      ))}
      <Card>
        <ListRow
          leading={<IconTile icon="progress-wrench" />}
          title={t('phases.title')}
          subtitle={t('phases.description')}
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('Phases')}
        />
      </Card>
    </Screen>
  );
}
