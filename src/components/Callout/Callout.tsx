import { StyleSheet, View } from 'react-native';
import { radii, spacing, TONES, useTheme, type Tone } from '../../theme';
import { TextButton } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface CalloutProps {
  icon: IconName;
  title?: string;
  body?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** A tinted block for a change of train, a warning or an explanation. */
export function Callout({ icon, title, body, tone = 'neutral', action }: CalloutProps) {
  const { colors, isLargeText } = useTheme();
  const color = tone === 'neutral' ? 'textPrimary' : TONES[tone].text;
  return (
    <View style={[styles.callout, { backgroundColor: colors[TONES[tone].background] }]}>
      {!isLargeText && <Icon name={icon} color={color} />}
      <View style={styles.content}>
        <View accessible style={styles.texts}>
          {title ? (
            <Text variant="bodyStrong" color={color}>
              {title}
            </Text>
          ) : null}
          {body ? (
            <Text variant="caption" color={color}>
              {body}
            </Text>
          ) : null}
        </View>
        {action && <TextButton {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control + 2,
  },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  texts: { alignSelf: 'stretch' },
});
