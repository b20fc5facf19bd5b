import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocationPrompt, MetroMap, Sheet, Toast } from '../../components';
import { spacing } from '../../theme';
import { MapOptionsSheet } from './MapOptionsSheet';
import { MapToolbar } from './MapToolbar';
import { RIDER_MARKER_RADIUS, RiderMarker } from './RiderMarker';
import { StationSheet } from './StationSheet';
import { useMapScreen, type MapScreenProps } from './useMapScreen';

/** With less of the map left above the station sheet, the toolbar and the button make way. */
const MIN_MAP_HEIGHT = 110;

export function MapScreen(props: MapScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const map = useMapScreen(props);
  const [screenHeight, setScreenHeight] = useState(Infinity);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const { station, riderPosition, dialog, setDialog } = map;
  const handleOpenOptions = useCallback(() => setDialog('options'), [setDialog]);
  const bottomInset = insets.bottom + (station ? sheetHeight : 0);
  const hasControls = !station || screenHeight - toolbarHeight - bottomInset >= MIN_MAP_HEIGHT;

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
    setDialog(null);
  }

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setScreenHeight(nativeEvent.layout.height)}>
      <View
        collapsable={false}
        aria-hidden={dialog === 'options' || dialog === 'location'}
        style={styles.fill}>
        <MetroMap
          {...map.content}
          accessibilityLabel={t('map.networkLabel')}
          focus={map.focus}
          insets={{ top: hasControls ? toolbarHeight : insets.top, bottom: bottomInset }}
          isInteractive
          movingMarker={riderMarker}
          recenterAction={hasControls ? { ...recenterAction, onPress: map.recenter } : undefined}
          onGestureStart={map.releaseCamera}
          onZoomChange={map.setZoom}
          onPress={map.selectFeature}
          style={styles.fill}
        />
        {hasControls && (
          <MapToolbar onOpenOptions={handleOpenOptions} onHeightChange={setToolbarHeight} />
        )}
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
