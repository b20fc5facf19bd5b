import { StyleSheet, View } from 'react-native';
import { radii, TONES, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from '../Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

/** The tinted square that leads a list row. Large text takes its space. */
export function IconTile({ icon, tone = 'accent' }: IconTileProps) {
  const { colors, isLargeText } = useTheme();
  if (isLargeText) {
    return null;
  }
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon name={icon} color={TONES[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
