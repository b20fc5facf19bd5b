import isEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { getLine, type Coordinates, type Leg } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { ZOOM, type MapFocus } from '../../map/camera';
import {
  createTripFeatures,
  createTripPaths,
  toRouteLegs,
  type RouteLeg,
} from '../../map/content/createTripContent';
import type { MapInsets } from '../../map/types';
import { spacing } from '../../theme';
import { MetroMap, type RecenterAction } from '../MetroMap';
import { TRAIN_MARKER_RADIUS, TrainMarker } from './TrainMarker';

/** Just under the second between two positions, so that each transition ends. */
const TRAIN_MOTION = { durationMs: 950, easing: 'linear' } as const;

interface TripMapProps {
  /** At least one leg. Only a change of stations redraws the route. */
  legs: readonly Leg[];
  /** The heights that other views cover. */
  padding?: MapInsets;
  isInteractive?: boolean;
  /** When set, the camera follows the train until the rider pans. */
  train?: { position: Coordinates; lineId: string; nextStationId: string | null } | null;
  /** Must give the map a size. */
  style?: StyleProp<ViewStyle>;
}

/** Returns the same array for as long as `legs` call at the same stations. */
function useRoute(legs: readonly Leg[]): RouteLeg[] {
  const latestRoute = toRouteLegs(legs);
  const [route, setRoute] = useState(latestRoute);
  if (isEqual(route, latestRoute)) {
    return route;
  }
  setRoute(latestRoute);
  return latestRoute;
}

/** A trip's route on the faded network, with the train if there is one. */
export function TripMap({ legs, padding, isInteractive, train, style }: TripMapProps) {
  const { t } = useTranslation();
  const network = useNetwork();
  const { getStationName } = useNames();
  const isMotionReduced = useReducedMotion();
  const route = useRoute(legs);
  const [isPanned, setIsPanned] = useState(false);

  const hasTrain = Boolean(train);
  const nextStationId = train?.nextStationId ?? null;
  const paths = useMemo(() => createTripPaths(network, route), [network, route]);
  const features = useMemo(
    () => createTripFeatures(network, route, { nextStationId, labelsEveryStation: hasTrain }),
    [network, route, nextStationId, hasTrain],
  );

  const { lat, lon } = train?.position ?? {};
  const focus = useMemo((): MapFocus => {
    if (lat !== undefined && lon !== undefined) {
      return { points: [{ lat, lon }], maxZoom: ZOOM.district, motion: TRAIN_MOTION };
    }
    const points = paths.flatMap(path => (path.style === 'fadedLine' ? [] : path.points));
    return { points, maxZoom: ZOOM.street };
  }, [paths, lat, lon]);

  const movingMarker = train && {
    id: 'train',
    position: train.position,
    radius: TRAIN_MARKER_RADIUS + spacing.xs,
    transitionMs: isMotionReduced ? 0 : TRAIN_MOTION.durationMs,
    content: <TrainMarker color={getLine(network, train.lineId).colorHex} />,
  };
  const recenterAction: RecenterAction = {
    icon: train ? 'crosshairs-gps' : 'arrow-expand-all',
    label: t(train ? 'map.followTrain' : 'map.showRoute'),
    onPress: () => setIsPanned(false),
  };

  return (
    <MetroMap
      accessibilityLabel={t('map.tripLabel', {
        origin: getStationName(legs[0].originId),
        destination: getStationName(legs[legs.length - 1].destinationId),
      })}
      paths={paths}
      features={features}
      focus={isPanned ? null : focus}
      insets={padding}
      isInteractive={isInteractive}
      movingMarker={movingMarker}
      recenterAction={isPanned ? recenterAction : undefined}
      onGestureStart={() => setIsPanned(true)}
      style={style}
    />
  );
}
