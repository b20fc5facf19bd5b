import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-left',
  'arrow-right',
  'chevron-right',
  'transit-transfer',
  'walk',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. Arrows mirror in a right-to-left layout. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps) {
  const { colors, isRightToLeft } = useTheme();
  const isMirrored = isRightToLeft && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
