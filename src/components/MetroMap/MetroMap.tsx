import { useEffect, useMemo, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../../context/AppContext';
import type { Coordinates } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useSetting } from '../../hooks/useSetting';
import { ZOOM, type MapFocus } from '../../map/camera';
import type { MapContent } from '../../map/content/types';
import { createBaseStyle } from '../../map/createBaseStyle';
import { findPressedFeature, type PressableFeature } from '../../map/findPressedFeature';
import { layoutLabels, type PlacedLabel } from '../../map/labels/layoutLabels';
import { getSquare } from '../../map/labels/placements';
import { createDotOverlay, createPathOverlay } from '../../map/overlays';
import { createProjection, toWorldPoint } from '../../map/projection';
import type { MapInsets, MapMarker, MapScene, ScreenPoint } from '../../map/types';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import {
  ATTRIBUTION_HEIGHT,
  getControlRects,
  MapControls,
  type RecenterAction,
} from './MapControls';
import { MapLabel } from './MapLabel';
import { useMapPalette } from './useMapPalette';
import { useViewport } from './useViewport';

const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

/** The train or the rider. */
interface MovingMarker {
  id: string;
  position: Coordinates;
  /** Labels stay outside this radius. */
  radius: number;
  transitionMs: number;
  content: ReactElement;
}

interface MetroMapProps extends MapContent {
  accessibilityLabel: string;
  /** Each new object moves the camera. Null leaves it where it is; the first must not be null. */
  focus: MapFocus | null;
  insets?: MapInsets;
  isInteractive?: boolean;
  movingMarker?: MovingMarker | null;
  recenterAction?: RecenterAction;
  onGestureStart?: () => void;
  onZoomChange?: (zoom: number) => void;
  /** Called with null for a tap on anything but a station or a cluster. */
  onPress?: (feature: PressableFeature | null) => void;
  style?: StyleProp<ViewStyle>;
}

function toLabelMarker({ feature, box, placement, offset }: PlacedLabel): MapMarker {
  const { id, position } = feature;
  const content = <MapLabel feature={feature} box={box} placement={placement} />;
  return { id, position, anchor: placement.anchor, offset, content };
}

/** The base of every map. Memoize `paths` and `features`: a new array rebuilds its source. */
export function MetroMap(props: MetroMapProps) {
  const { paths, features, movingMarker, recenterAction, onZoomChange, onPress } = props;
  const { insets = NO_INSETS, isInteractive = false } = props;
  const { MapView } = useServices();
  const { colorScheme, isRightToLeft } = useTheme();
  const palette = useMapPalette();
  const { getStationName } = useNames();
  const settings = {
    mapLabels: useSetting('mapLabels'),
    stationScript: useSetting('stationScript'),
  };

  const minZoom = isInteractive ? ZOOM.city : ZOOM.min;
  const fitInsets = { top: insets.top, bottom: insets.bottom + ATTRIBUTION_HEIGHT };
  const { viewport, transition, handleResize, handleCameraChange } = useViewport(
    props.focus,
    fitInsets,
    minZoom,
  );
  const zoom = viewport?.zoom;
  useEffect(() => {
    if (zoom !== undefined) {
      onZoomChange?.(zoom);
    }
  }, [zoom, onZoomChange]);

  const controls = { bottomInset: insets.bottom, recenterAction };
  const isCovered = viewport !== null && viewport.height - insets.bottom < MIN_TOUCH_SIZE;
  let labels: PlacedLabel[] = [];
  if (viewport) {
    const obstacles = getControlRects(viewport, controls, isRightToLeft);
    if (movingMarker) {
      const point = createProjection(viewport)(toWorldPoint(movingMarker.position));
      obstacles.push(getSquare(point, movingMarker.radius));
    }
    labels = layoutLabels({ paths, features, viewport, insets, obstacles, settings });
  }

  // A stable order keeps React from removing and reinserting native markers.
  const markers = labels.map(toLabelMarker).sort((a, b) => (a.id < b.id ? -1 : 1));
  if (movingMarker) {
    markers.push({ ...movingMarker, anchor: 'center', offset: { x: 0, y: 0 } });
  }

  const pathOverlay = useMemo(() => createPathOverlay(paths, palette), [paths, palette]);
  const dotOverlay = useMemo(() => createDotOverlay(features, palette), [features, palette]);
  const scene: MapScene = {
    createBaseStyle: tileUrl => createBaseStyle(palette, tileUrl),
    overlays: [pathOverlay, dotOverlay],
    markers,
    minZoom,
    camera: viewport && { center: viewport.center, zoom: viewport.zoom },
    transition,
  };

  function handlePress(point: ScreenPoint) {
    if (viewport) {
      onPress?.(findPressedFeature(point, features, labels, viewport));
    }
  }

  // A screen reader sees the map as one image, with an action for each labelled station.
  const stations = labels.flatMap(({ feature }) => (feature.kind === 'station' ? feature : []));
  const actions = onPress && stations.map(({ id }) => ({ name: id, label: getStationName(id) }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    onPress?.(stations.find(({ id }) => id === nativeEvent.actionName) ?? null);
  }

  return (
    <View style={[styles.container, { backgroundColor: palette.land }, props.style]}>
      <View
        accessible
        role="img"
        aria-label={props.accessibilityLabel}
        accessibilityActions={actions}
        onAccessibilityAction={handleAccessibilityAction}
        style={StyleSheet.absoluteFill}>
        <MapView
          // After a change of style, Android adds the overlays back in an arbitrary order.
          key={colorScheme}
          scene={scene}
          isInteractive={isInteractive}
          onResize={handleResize}
          onGestureStart={() => props.onGestureStart?.()}
          onCameraChange={handleCameraChange}
          onPress={handlePress}
        />
      </View>
      {!isCovered && <MapControls {...controls} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
