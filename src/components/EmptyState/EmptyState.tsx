import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface EmptyStateProps {
  title: string;
  body?: string;
  /** Replaces the drawing of a metro line. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** A card that says what happened and offers one next step. */
export function EmptyState({ title, body, icon, action, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={30} color="accent" />
        </View>
      ) : (
        <MetroLineDrawing />
      )}
      <View style={styles.texts}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        {body ? (
          <Text variant="caption" color="textSecondary" isCentered>
            {body}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="tonal" style={styles.button} {...action} />}
      {children}
    </Card>
  );
}

function MetroLineDrawing() {
  const { colors } = useTheme();
  const ring = { r: 8, fill: colors.surface, stroke: colors.accent, strokeWidth: 5 };
  return (
    <View aria-hidden>
      <Svg width={196} height={60}>
        <Path
          d="M12 48h54l36-36h82"
          fill="none"
          stroke={colors.border}
          strokeWidth={7}
          strokeLinejoin="round"
        />
        <Circle cx={12} cy={48} {...ring} />
        <Circle cx={184} cy={12} {...ring} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  iconCircle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentContainer,
  },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
  button: { minHeight: 48, paddingHorizontal: spacing.xl },
}));
