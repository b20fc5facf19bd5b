import { useEffect } from 'react';
import { View } from 'react-native';
import type { Coordinates } from '../../src/domain';
import { createProjection, toWorldPoint } from '../../src/map/projection';
import type { MapCamera } from '../../src/map/types';
import type { MapViewProps } from '../../src/services/map/MapViewProps';

const PHONE_SIZE = { width: 390, height: 844 };

/**
 * Renders a scene's markers without a map. A test drives the view with test ID `map`:
 * `fireEvent(map, 'tap', station)` and `fireEvent(map, 'pan', { center, zoom })`. It reads the
 * scene, and so the camera, from `map.props.scene`.
 */
export function FakeMapView({
  scene,
  onResize,
  onGestureStart,
  onCameraChange,
  onPress,
}: MapViewProps) {
  useEffect(() => onResize(PHONE_SIZE), [onResize]);

  function handleTap(position: Coordinates) {
    if (scene.camera) {
      onPress(createProjection({ ...scene.camera, ...PHONE_SIZE })(toWorldPoint(position)));
    }
  }

  function handlePan(camera: MapCamera) {
    onGestureStart();
    onCameraChange(camera);
  }

  const testProps = { scene, onTap: handleTap, onPan: handlePan };

  return (
    <View testID="map" {...testProps}>
      {scene.markers.map(({ id, content }) => (
        <View key={id} testID={`marker-${id}`}>
          {content}
        </View>
      ))}
    </View>
  );
}
