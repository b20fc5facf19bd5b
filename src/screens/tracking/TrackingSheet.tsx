import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHEET_PROPS } from '../../components';
import { spacing } from '../../theme';

const SheetHandle = SHEET_PROPS.handleComponent;

interface TrackingSheetProps {
  collapsedHeight: number;
  /** The height that stays uncovered when the sheet is expanded. */
  topInset: number;
  children: ReactNode;
}

/** The sheet over the map. A drag or a tap on its handle expands it. */
export function TrackingSheet({ collapsedHeight, topInset, children }: TrackingSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);

  const renderHandle = useCallback(
    () => (
      <Pressable
        role="button"
        aria-label={t('ride.tracking.allStops')}
        aria-expanded={isExpanded}
        hitSlop={spacing.md}
        onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
        style={styles.handle}>
        <SheetHandle />
      </Pressable>
    ),
    [isExpanded, t],
  );

  return (
    <BottomSheet
      {...SHEET_PROPS}
      ref={sheetRef}
      handleComponent={renderHandle}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      topInset={topInset}
      onChange={index => setIsExpanded(index === 1)}>
      <BottomSheetScrollView tabIndex={0}>
        <View
          role="region"
          aria-label={t('ride.tracking.title')}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  handle: { minHeight: spacing.xl },
  content: { gap: 10, paddingHorizontal: spacing.gutter },
});
