import { StyleSheet, View } from 'react-native';
import { radii, spacing, TONES, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface StatusLabelProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusLabel({ label, tone = 'neutral', icon }: StatusLabelProps) {
  const { colors } = useTheme();
  const { text, background } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="tag" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
