import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardSegment, EmptyState, SectionHeader, useListContentStyle } from '../../components';
import { useStores } from '../../context/AppContext';
import type { Station } from '../../domain';
import { useNetwork } from '../../hooks/useNetwork';
import { useSetting } from '../../hooks/useSetting';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { getSearchItems, type SearchItem } from './getSearchItems';
import { SearchField } from './SearchField';
import { SearchResultRow } from './SearchResultRow';

export function StationSearchScreen({ navigation, route }: ScreenProps<'StationSearch'>) {
  const { t } = useTranslation();
  const { settings } = useStores();
  const network = useNetwork();
  const script = useSetting('stationScript');
  const insets = useSafeAreaInsets();
  const listContentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
  // The field shows each keystroke at once, and the list follows in an interruptible render.
  const listQuery = useDeferredValue(query.trim());
  const items = useMemo(
    () => getSearchItems(network, listQuery, script),
    [network, listQuery, script],
  );
  const { purpose } = route.params;

  const handleSelect = useCallback(
    ({ id: stationId, status }: Station) => {
      if (purpose === 'origin' || purpose === 'destination') {
        navigation.popTo('Planner', { [`${purpose}Id`]: stationId }, { merge: true });
      } else if (status !== 'open') {
        navigation.navigate('Station', { stationId });
      } else if (purpose === 'map') {
        navigation.popTo('Tabs', { screen: 'Map', params: { stationId } });
      } else {
        void settings.changeSettings({ chosenStationId: stationId });
        navigation.goBack();
      }
    },
    [navigation, purpose, settings],
  );

  function handleSubmit() {
    const firstResult = getSearchItems(network, query.trim(), script).find(
      item => item.kind === 'result',
    );
    if (query.trim() && firstResult) {
      handleSelect(firstResult.match.station);
    }
  }

  function renderItem({ item }: { item: SearchItem }) {
    return item.kind === 'header' ? (
      <View style={styles.sectionHeader}>
        <SectionHeader title={t(`planner.search.${item.section}`)} />
      </View>
    ) : (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <SearchResultRow match={item.match} query={listQuery} onSelect={handleSelect} />
      </CardSegment>
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <SearchField
        placeholder={t(`planner.search.placeholders.${purpose}`)}
        query={query}
        onChange={setQuery}
        onSubmit={handleSubmit}
      />
      <FlashList
        data={items}
        renderItem={renderItem}
        getItemType={item => item.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listContentStyle}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('planner.search.noMatchTitle')}
            body={t('planner.search.noMatchBody')}
            action={{ label: t('planner.search.showAll'), onPress: () => setQuery('') }}
          />
        }
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sectionHeader: { paddingTop: spacing.sm },
});
