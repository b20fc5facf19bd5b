import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';
import type { Coordinates } from '../domain';

/** Density-independent pixels from the map's top left corner, in every layout direction. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenSize {
  width: number;
  height: number;
}

export type ScreenRect = ScreenPoint & ScreenSize;

/** The heights of the strips that other views cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

/** The map never rotates or tilts. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export type Viewport = MapCamera & ScreenSize;

export interface CameraTransition {
  camera: MapCamera;
  durationMs: number;
  easing: 'ease' | 'linear';
}

export type OverlayLayer =
  Omit<LineLayerSpecification, 'source'> | Omit<CircleLayerSpecification, 'source'>;

/** A GeoJSON source and the layers that draw it. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: readonly OverlayLayer[];
}

/** The point of a marker's content that lies at its position. */
export type MarkerAnchor =
  | 'center'
  | 'left'
  | 'right'
  | 'top'
  | 'bottom'
  | 'top-left'
  | 'top-right'
  | 'bottom-left'
  | 'bottom-right';

export interface MapMarker {
  id: string;
  position: Coordinates;
  anchor: MarkerAnchor;
  offset: ScreenPoint;
  /** When set, the marker moves to a new `position` over this time, and lies above the others. */
  transitionMs?: number;
  content: ReactElement;
}

/**
 * Everything that a `MapView` draws. The base style, the order of the overlays and their layers are
 * constant while the view is mounted; remount it to change them.
 */
export interface MapScene {
  createBaseStyle: (tileUrl: string) => StyleSpecification;
  /** From bottom to top. */
  overlays: readonly MapOverlay[];
  markers: readonly MapMarker[];
  minZoom: number;
  /** The current camera, which a view reads when it opens. Null until it has reported its size. */
  camera: MapCamera | null;
  /** Each new object moves the camera once. */
  transition: CameraTransition | null;
}
