import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useBackGestureLock } from '../../hooks/useBackGestureLock';
import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { SHEET_PROPS } from './sheetProps';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** False where a stray tap or drag would discard typed text. */
  isDismissibleByGesture?: boolean;
  children: ReactNode;
}

/** A modal sheet as tall as its content. It opens on mount; pass it to `Screen` as `sheet`. */
export function Sheet({ title, onClose, isDismissibleByGesture = true, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  useAnnouncement(title);
  useBackButton(onClose);
  useBackGestureLock();

  function renderBackdrop(props: BottomSheetBackdropProps) {
    return (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isDismissibleByGesture ? 'close' : 'none'}
      />
    );
  }

  return (
    <BottomSheet
      {...SHEET_PROPS}
      topInset={insets.top}
      enablePanDownToClose={isDismissibleByGesture}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.header}>
            <Text variant="metric" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} variant="plain" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm },
  title: { flex: 1 },
});
