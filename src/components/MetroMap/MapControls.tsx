import { memo } from 'react';
import { Linking, Pressable, StyleSheet, View } from 'react-native';
import type { ScreenRect, ScreenSize } from '../../map/types';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useMapPalette } from './useMapPalette';

/** The licences prescribe these words, so they are not translated. */
const CREDITS = [
  { text: '© OpenMapTiles', url: 'https://openmaptiles.org/' },
  { text: '© OpenStreetMap contributors', url: 'https://www.openstreetmap.org/copyright' },
];

export const ATTRIBUTION_HEIGHT = 16;
const ATTRIBUTION_WIDTH = 216;
const ATTRIBUTION_HIT_SLOP = { top: spacing.lg, bottom: spacing.lg };

export interface RecenterAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface MapControlsProps {
  bottomInset: number;
  recenterAction?: RecenterAction;
}

/** Returns the rectangles that `MapControls` covers. */
export function getControlRects(
  { width, height }: ScreenSize,
  { bottomInset, recenterAction }: MapControlsProps,
  isRightToLeft: boolean,
): ScreenRect[] {
  const bottom = height - bottomInset;
  const buttonSize = MIN_TOUCH_SIZE + spacing.xl;
  const attributionWidth = ATTRIBUTION_WIDTH + spacing.gutter;
  const attribution = {
    x: isRightToLeft ? width - attributionWidth : 0,
    y: bottom - ATTRIBUTION_HEIGHT,
    width: attributionWidth,
    height: ATTRIBUTION_HEIGHT,
  };
  const button = {
    x: isRightToLeft ? 0 : width - buttonSize,
    y: bottom - buttonSize,
    width: buttonSize,
    height: buttonSize,
  };
  return recenterAction ? [attribution, button] : [attribution];
}

function openLink(url: string) {
  // Without a browser the credit is still readable, so there is nothing to tell the rider.
  Linking.openURL(url).catch(() => {});
}

const Attribution = memo(function AttributionContent({ bottomInset }: { bottomInset: number }) {
  const palette = useMapPalette();
  return (
    <View style={[styles.attribution, { bottom: bottomInset + 2, backgroundColor: palette.land }]}>
      {CREDITS.map(({ text, url }) => (
        <Pressable
          key={url}
          role="link"
          hitSlop={ATTRIBUTION_HIT_SLOP}
          onPress={() => openLink(url)}>
          <Text variant="caption" color="textSecondary" isScalable={false} style={styles.credit}>
            {text}
          </Text>
        </Pressable>
      ))}
    </View>
  );
});

/** The attribution and the recentre button, above whatever covers the bottom of the map. */
export function MapControls({ bottomInset, recenterAction }: MapControlsProps) {
  return (
    <>
      <Attribution bottomInset={bottomInset} />
      {recenterAction && (
        <View style={[styles.button, { bottom: bottomInset + spacing.gutter }]}>
          <IconButton variant="floating" {...recenterAction} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    start: spacing.gutter - spacing.xs,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  credit: { fontSize: 9, lineHeight: ATTRIBUTION_HEIGHT - 4 },
  button: { position: 'absolute', end: spacing.gutter },
});
