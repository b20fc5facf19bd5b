import type { MapCamera, MapScene, ScreenPoint, ScreenSize } from '../../map/types';

/** A `MapView` fills its parent, draws `scene` and reports input. It holds no map logic. */
export interface MapViewProps {
  scene: MapScene;
  /** When false, the view takes no touches, so a parent scroll view scrolls. */
  isInteractive: boolean;
  onResize: (size: ScreenSize) => void;
  /** Called when the rider starts to pan or zoom. */
  onGestureStart: () => void;
  /** Called when the camera stops, whatever moved it. */
  onCameraChange: (camera: MapCamera) => void;
  /** Called for a single tap, on a marker too. */
  onPress: (point: ScreenPoint) => void;
}
