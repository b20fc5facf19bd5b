import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../context/AppContext';
import { useIsScreenVisible } from '../../context/ScreenVisibilityContext';
import type { Coordinates } from '../../domain';
import { useNearestStation } from '../../hooks/useNearestStation';
import { useNetwork } from '../../hooks/useNetwork';
import { isInCity, ZOOM, type MapFocus } from '../../map/camera';
import type { PressableFeature } from '../../map/findPressedFeature';
import type { TabParamList } from '../../navigation/types';
import { useNetworkContent } from './useNetworkContent';

export type MapScreenProps = BottomTabScreenProps<TabParamList, 'Map'>;

/** Close enough for the neighbours of a selected station to have their names. */
const SELECTION_ZOOM = 12.2;

/** The state of the Map tab. The route's `stationId` is the selected station. */
export function useMapScreen({ route: { params }, navigation }: MapScreenProps) {
  const { openStations } = useNetwork();
  const nearestStation = useNearestStation();
  // Out of view, the fixes that another screen receives must not lay the labels out again.
  const showsRider = useIsScreenVisible() && nearestStation.location.status === 'located';
  const riderPosition = useStore(useStores().location, state =>
    showsRider ? state.lastFix : null,
  );

  const networkFocus = { points: openStations, maxZoom: ZOOM.district };
  const [focus, setFocus] = useState<MapFocus | null>(networkFocus);
  const [riderFocus, setRiderFocus] = useState<MapFocus | null>(null);
  const [zoom, setZoom] = useState(ZOOM.city);
  const [dialog, setDialog] = useState<'options' | 'location' | 'outsideCity' | null>(null);

  const station = openStations.find(({ id }) => id === params?.stationId) ?? null;
  const content = useNetworkContent(station?.id ?? null, zoom);

  const focusStation = useEffectEvent(() => {
    if (station) {
      setFocus({ points: [station], maxZoom: Math.max(zoom, SELECTION_ZOOM) });
    }
  });
  // `params` is a new object when the rider searches for the selected station again.
  useEffect(() => focusStation(), [params]);

  function focusRider(position: Coordinates) {
    const newFocus = { points: [position], maxZoom: Math.max(zoom, ZOOM.district) };
    setRiderFocus(newFocus);
    setFocus(isInCity(position) ? newFocus : networkFocus);
    setDialog(isInCity(position) ? null : 'outsideCity');
  }

  if (dialog === 'location' && riderPosition) {
    focusRider(riderPosition);
  }

  const isRiderFocused = focus !== null && focus === riderFocus;

  function recenter() {
    if (riderPosition && !isRiderFocused) {
      focusRider(riderPosition);
    } else {
      setFocus(networkFocus);
      setDialog(riderPosition ? null : 'location');
    }
  }

  function releaseCamera() {
    setFocus(null);
  }

  function deselectStation() {
    if (station) {
      releaseCamera();
      navigation.setParams({ stationId: undefined });
    }
  }

  function selectFeature(feature: PressableFeature | null) {
    if (!feature) {
      deselectStation();
    } else if (feature.kind === 'station') {
      navigation.setParams({ stationId: feature.id });
    } else {
      setFocus({ points: [feature.position], maxZoom: feature.expansionZoom });
    }
  }

  return {
    content,
    focus,
    station,
    nearestStation,
    riderPosition,
    isRiderFocused,
    dialog,
    setDialog,
    setZoom,
    recenter,
    releaseCamera,
    selectFeature,
    deselectStation,
  };
}
