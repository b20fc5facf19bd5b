import { LngLat, Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { clampCamera } from '../../../src/map/camera';
import { toLngLat } from '../../../src/map/projection';
import type { MapCamera, MapScene } from '../../../src/map/types';

setWorkerUrl(workerUrl);

interface MapOptions {
  container: HTMLElement;
  scene: MapScene;
  camera: MapCamera;
}

export function createMap({ container, scene, camera }: MapOptions): MapLibreMap {
  const style = scene.createBaseStyle(`${location.origin}/tiles/{z}/{x}/{y}.pbf`);
  for (const { id, data, layers } of scene.overlays) {
    style.sources[id] = { type: 'geojson', data };
    style.layers.push(...layers.map(layer => ({ ...layer, source: id })));
  }

  const map = new MapLibreMap({
    container,
    style,
    center: toLngLat(camera.center),
    zoom: camera.zoom,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    keyboard: false,
    // `maxBounds` would confine the whole viewport; on a phone it confines only the centre.
    transformConstrain: ({ lat, lng }, zoom) => {
      const clamped = clampCamera({ center: { lat, lon: lng }, zoom }, scene.minZoom);
      return { center: LngLat.convert(clamped.center), zoom: clamped.zoom };
    },
  });
  map.touchZoomRotate.disableRotation();
  // The app's own element around the map carries its role and label.
  ['tabindex', 'role', 'aria-label'].forEach(name => map.getCanvas().removeAttribute(name));
  return map;
}
