import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useLayoutEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../src/map/types';
import { useAnimatedPosition } from '../../../src/map/useAnimatedPosition';

interface PreviewMarkerProps extends MapMarker {
  map: MapLibreMap;
}

export function PreviewMarker(props: PreviewMarkerProps) {
  const { map, id, position, anchor, offset, transitionMs, content } = props;
  const { lat, lon } = useAnimatedPosition(position, transitionMs);
  const isMoving = transitionMs !== undefined;

  const marker = useMemo(() => {
    const element = document.createElement('div');
    element.dataset.testid = `marker-${id}`;
    Object.assign(element.style, { pointerEvents: 'none', zIndex: isMoving ? '1' : '0' });
    return new Marker({ element, anchor, subpixelPositioning: isMoving }).setLngLat([0, 0]);
  }, [id, anchor, isMoving]);

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker]);

  useLayoutEffect(() => {
    marker.setLngLat([lon, lat]).setOffset([offset.x, offset.y]);
  }, [marker, lat, lon, offset.x, offset.y]);

  return createPortal(content, marker.getElement());
}
