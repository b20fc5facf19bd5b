import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocationPrompt, Sheet, Toast } from '../../components';
import { MetroMap } from '../../components/MetroMap';
import { spacing } from '../../theme';
import { MapOptionsSheet } from './MapOptionsSheet';
import { MapToolbar } from './MapToolbar';
import { RIDER_MARKER_RADIUS, RiderMarker } from './RiderMarker';
import { StationSheet } from './StationSheet';
import { useMapScreen } from './useMapScreen';
import type { MapScreenProps } from './useMapScreen';

export function MapScreen(props: MapScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const map = useMapScreen(props);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const { station, riderPosition, dialog } = map;

  const riderMarker = riderPosition && {
    id: 'rider',
    position: riderPosition,
    radius: RIDER_MARKER_RADIUS,
    transitionMs: 0,
    content: <RiderMarker />,
  };
  const recenterAction = map.isRiderFocused
    ? ({ icon: 'arrow-expand-all', label: t('map.showNetwork') } as const)
    : ({ icon: 'crosshairs-gps', label: t('map.showLocation') } as const);

  function handleDialogClose() {
    map.setDialog(null);
  }

  return (
    <View style={styles.fill}>
      <View aria-hidden={dialog === 'options' || dialog === 'location'} style={styles.fill}>
        <MetroMap
          {...map.content}
          accessibilityLabel={t('map.networkLabel')}
          focus={map.focus}
          insets={{ top: toolbarHeight, bottom: insets.bottom + (station ? sheetHeight : 0) }}
          isInteractive
          movingMarker={riderMarker}
          recenterAction={{ ...recenterAction, onPress: map.recenter }}
          onGestureStart={map.releaseCamera}
          onZoomChange={map.setZoom}
          onPress={map.selectFeature}
          style={styles.fill}
        />
        <MapToolbar
          onOpenOptions={() => map.setDialog('options')}
          onHeightChange={setToolbarHeight}
        />
        {station && (
          <StationSheet
            station={station}
            onClose={map.deselectStation}
            onHeightChange={setSheetHeight}
          />
        )}
      </View>
      {dialog === 'outsideCity' && (
        <View style={[styles.toast, { top: toolbarHeight + spacing.sm }]}>
          <Toast message={t('map.outsideCity')} onTimeout={handleDialogClose} />
        </View>
      )}
      {dialog === 'options' && <MapOptionsSheet onClose={handleDialogClose} />}
      {dialog === 'location' && (
        <Sheet title={t('map.showLocation')} onClose={handleDialogClose}>
          <LocationPrompt {...map.nearestStation} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toast: { position: 'absolute', start: spacing.gutter, end: spacing.gutter },
});
