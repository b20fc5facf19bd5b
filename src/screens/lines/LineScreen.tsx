import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { getOpenLines } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import type { ScreenProps } from '../../navigation/types';
import { LineDetail } from './LineDetail';

export function LineScreen({ navigation, route }: ScreenProps<'Line'>) {
  const { t } = useTranslation();
  const network = useNetwork();
  const { getLineName } = useNames();
  const { lineId } = route.params;
  const openLine = getOpenLines(network).find(line => line.id === lineId);

  if (openLine) {
    return <LineDetail key={lineId} line={openLine} />;
  }
  return (
    <Screen title={t('common.tabs.Lines')}>
      {network.linesById.has(lineId) ? (
        <EmptyState
          icon="progress-wrench"
          title={t('lines.notOpen.title')}
          body={t('lines.notOpen.body', { line: getLineName(lineId) })}
          action={{
            label: t('phases.showAll'),
            onPress: () => navigation.navigate('Phases', undefined, { pop: true }),
          }}
        />
      ) : (
        <EmptyState
          title={t('lines.unknown.title')}
          body={t('lines.unknown.body')}
          action={{
            label: t('lines.showAll'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Lines' }),
          }}
        />
      )}
    </Screen>
  );
}
