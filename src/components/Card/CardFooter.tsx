import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { TextButton } from '../Button';
import { Text } from '../Text';

interface CardFooterProps {
  caption: string;
  action?: { label: string; onPress: () => void };
}

export function CardFooter({ caption, action }: CardFooterProps) {
  return (
    <View style={styles.footer}>
      <Text variant="overline" color="textSecondary">
        {caption}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
