import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  type CameraRef,
  type LayerProps,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type NativeSyntheticEvent } from 'react-native';
import { CITY_BOUNDS, ZOOM } from '../../map/camera';
import { toLngLat } from '../../map/projection';
import type { MapCamera, MapMarker, MapOverlay } from '../../map/types';
import { useAnimatedPosition } from '../../map/useAnimatedPosition';
import type { MapViewProps } from './MapViewProps';
import { useTapDetector } from './useTapDetector';

const TILE_URL = 'asset://tiles/{z}/{x}/{y}.pbf';

type RegionEvent = NativeSyntheticEvent<ViewStateChangeEvent>;

/** Draws a scene with MapLibre Native. */
export function PhoneMapView(props: MapViewProps) {
  const { scene, isInteractive, onResize, onPress } = props;
  const tapProps = useTapDetector(onPress);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    onResize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      {...tapProps}
      testID="map"
      style={styles.container}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={handleLayout}>
      {scene.camera && <NativeMap {...props} camera={scene.camera} />}
    </View>
  );
}

function NativeMap({
  scene,
  camera,
  isInteractive,
  onGestureStart,
  onCameraChange,
}: MapViewProps & { camera: MapCamera }) {
  const cameraRef = useRef<CameraRef>(null);
  const [mapStyle] = useState(() => JSON.stringify(scene.createBaseStyle(TILE_URL)));
  const [initialViewState] = useState({ center: toLngLat(camera.center), zoom: camera.zoom });
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const { transition } = scene;

  // Android drops a camera command that arrives before the style has loaded.
  useEffect(() => {
    if (isStyleLoaded && transition) {
      cameraRef.current?.easeTo({
        center: toLngLat(transition.camera.center),
        zoom: transition.camera.zoom,
        duration: transition.durationMs,
        easing: transition.easing,
      });
    }
  }, [isStyleLoaded, transition]);

  function handleRegionWillChange({ nativeEvent }: RegionEvent) {
    if (nativeEvent.userInteraction) {
      onGestureStart();
    }
  }

  // While it loads, the map also reports its default camera over the Atlantic.
  function handleRegionDidChange({ nativeEvent: { center, zoom } }: RegionEvent) {
    if (isStyleLoaded) {
      onCameraChange({ center: { lat: center[1], lon: center[0] }, zoom });
    }
  }

  return (
    <Map
      testID="native-map"
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onRegionWillChange={handleRegionWillChange}
      onRegionDidChange={handleRegionDidChange}>
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={scene.minZoom}
        maxZoom={ZOOM.max}
        maxBounds={CITY_BOUNDS}
      />
      {scene.overlays.map(overlay => (
        <Overlay key={overlay.id} {...overlay} />
      ))}
      {scene.markers.map(marker => (
        <SceneMarker key={marker.id} {...marker} />
      ))}
    </Map>
  );
}

// GeoJSONSource serialises its data on every render.
const Overlay = memo(function OverlaySource({ id, data, layers }: MapOverlay) {
  return (
    <GeoJSONSource id={id} data={data}>
      {layers.map(layer => (
        <Layer key={layer.id} {...(layer as LayerProps)} />
      ))}
    </GeoJSONSource>
  );
});

function SceneMarker({ id, position, anchor, offset, transitionMs, content }: MapMarker) {
  const lngLat = toLngLat(useAnimatedPosition(position, transitionMs));
  return (
    <Marker
      id={id}
      lngLat={lngLat}
      anchor={anchor}
      offset={[offset.x, offset.y]}
      style={transitionMs === undefined ? undefined : styles.movingMarker}>
      {content}
    </Marker>
  );
}

const styles = StyleSheet.create({
  // The map and its markers do not mirror in a right-to-left layout.
  container: { flex: 1, direction: 'ltr' },
  // iOS stacks other markers by latitude, from 0 to 180.
  movingMarker: { zIndex: 200 },
});
