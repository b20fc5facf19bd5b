import { useCallback, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { fitCamera, type MapFocus } from '../../map/camera';
import type { CameraTransition, MapCamera, MapInsets, ScreenSize } from '../../map/types';
import { durationsMs } from '../../theme';

const DEFAULT_MOTION = { durationMs: durationsMs.slow, easing: 'ease' } as const;

/**
 * Tracks a map's size and camera. The camera follows `focus`, or stays where it is while that is
 * null. A transition's target counts as the camera at once, so labels are ready when it arrives.
 */
export function useViewport(focus: MapFocus | null, { top, bottom }: MapInsets, minZoom: number) {
  const isMotionReduced = useReducedMotion();
  const [size, setSize] = useState<ScreenSize | null>(null);
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [appliedTransition, setAppliedTransition] = useState<CameraTransition | null>(null);

  const transition = useMemo((): CameraTransition | null => {
    if (!focus || !size) {
      return null;
    }
    const { durationMs, easing } = focus.motion ?? DEFAULT_MOTION;
    return {
      camera: fitCamera(focus, size, { top, bottom }, minZoom),
      durationMs: isMotionReduced ? 0 : durationMs,
      easing,
    };
  }, [focus, size, top, bottom, minZoom, isMotionReduced]);

  if (transition && transition !== appliedTransition) {
    setAppliedTransition(transition);
    setCamera(transition.camera);
  }

  const handleResize = useCallback(({ width, height }: ScreenSize) => {
    // A screen that is out of view can report a size of zero.
    if (width > 0 && height > 0) {
      setSize(last => (last?.width === width && last.height === height ? last : { width, height }));
    }
  }, []);

  const viewport = useMemo(() => size && camera && { ...size, ...camera }, [size, camera]);

  return { viewport, transition, handleResize, handleCameraChange: setCamera };
}
