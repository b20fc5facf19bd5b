import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties } from 'react';
import { toLngLat } from '../../../src/map/projection';
import type { MapOverlay } from '../../../src/map/types';
import type { MapViewProps } from '../../../src/services/map/MapViewProps';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../src/services/map/useTapDetector';
import { createMap } from './createMap';
import { PreviewMarker } from './PreviewMarker';

/** Draws a scene with MapLibre GL JS. `data-is-idle` tells a test that the map has finished. */
export function PreviewMapView(props: MapViewProps) {
  const { scene, isInteractive } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const hasCamera = scene.camera !== null;
  const { transition } = scene;

  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) =>
      getProps().onResize({ width: contentRect.width, height: contentRect.height }),
    );
    if (containerRef.current) {
      observer.observe(containerRef.current);
    }
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const container = containerRef.current;
    const { camera } = getProps().scene;
    if (!container || !camera) {
      return;
    }
    const newMap = createMap({ container, scene: getProps().scene, camera });
    newMap.on('style.load', () => setMap(newMap));
    let clickTimer: number | undefined;
    newMap.on('click', ({ point: { x, y } }) => {
      clearTimeout(clickTimer);
      clickTimer = window.setTimeout(() => getProps().onPress({ x, y }), DOUBLE_TAP_TIMEOUT_MS);
    });
    newMap.on('dblclick', () => clearTimeout(clickTimer));
    newMap.on('movestart', ({ originalEvent }) => originalEvent && getProps().onGestureStart());
    newMap.on('moveend', () => {
      const { lat, lng } = newMap.getCenter();
      getProps().onCameraChange({ center: { lat, lon: lng }, zoom: newMap.getZoom() });
    });
    newMap.on('render', () => (container.dataset.isIdle = 'false'));
    newMap.on('idle', () => (container.dataset.isIdle = 'true'));
    return () => {
      clearTimeout(clickTimer);
      setMap(null);
      newMap.remove();
    };
  }, [hasCamera]);

  useEffect(() => {
    if (map && transition) {
      map.easeTo({
        center: toLngLat(transition.camera.center),
        zoom: transition.camera.zoom,
        duration: transition.durationMs,
        ...(transition.easing === 'linear' && { easing: progress => progress }),
      });
    }
  }, [map, transition]);

  return (
    <>
      <div
        ref={containerRef}
        data-testid="map"
        dir="ltr"
        style={isInteractive ? CONTAINER_STYLE : STATIC_CONTAINER_STYLE}
      />
      {map &&
        scene.overlays.map(overlay => <OverlayData key={overlay.id} map={map} {...overlay} />)}
      {map && scene.markers.map(marker => <PreviewMarker key={marker.id} map={map} {...marker} />)}
    </>
  );
}

function OverlayData({ map, id, data }: MapOverlay & { map: MapLibreMap }) {
  useEffect(() => {
    void map.getSource<GeoJSONSource>(id)?.setData(data);
  }, [map, id, data]);
  return null;
}

const CONTAINER_STYLE: CSSProperties = { position: 'absolute', inset: 0, isolation: 'isolate' };
const STATIC_CONTAINER_STYLE: CSSProperties = { ...CONTAINER_STYLE, pointerEvents: 'none' };
