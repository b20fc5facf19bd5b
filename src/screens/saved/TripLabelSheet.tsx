import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ChipRow, Sheet, Text } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SaveOutcome } from '../../stores/savedTrips/createSavedTripStore';
import {
  getLabelLength,
  MAX_LABEL_LENGTH,
  normalizeLabel,
} from '../../stores/savedTrips/savedTrip';
import { createThemedStyles, radii, spacing, useTextInputProps } from '../../theme';

interface TripLabelSheetProps {
  title: string;
  tripName: string;
  initialLabel?: string;
  submitLabel: string;
  onSubmit: (label: string | undefined) => Promise<SaveOutcome>;
  onClose: () => void;
}

/** Asks for a trip's optional label. A label that is too long is refused, never cut. */
export function TripLabelSheet({
  title,
  tripName,
  initialLabel = '',
  submitLabel,
  onSubmit,
  onClose,
}: TripLabelSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState(initialLabel);
  const [duplicateText, setDuplicateText] = useState<string | null>(null);
  const inputProps = useTextInputProps(text);
  const length = getLabelLength(text);
  const isTooLong = length > MAX_LABEL_LENGTH;
  const duplicateError = text === duplicateText ? t('saved.duplicate') : null;
  const error = isTooLong ? t('saved.labelTooLong', { limit: MAX_LABEL_LENGTH }) : duplicateError;
  useAnnouncement(error);

  async function handleSubmit() {
    if (isTooLong) {
      return;
    }
    if ((await onSubmit(normalizeLabel(text))) === 'duplicate') {
      setDuplicateText(text);
    } else {
      onClose();
    }
  }

  return (
    <Sheet title={title} isDismissibleByGesture={text === initialLabel} onClose={onClose}>
      <Text color="textSecondary">{tripName}</Text>
      <View style={styles.field}>
        <View style={styles.fieldHeader}>
          <Text variant="label" style={styles.fieldLabel}>
            {t('saved.label')}
          </Text>
          <Text variant="time" color={isTooLong ? 'danger' : 'textSecondary'}>
            {`${length}/${MAX_LABEL_LENGTH}`}
          </Text>
        </View>
        <BottomSheetTextInput
          {...inputProps}
          aria-label={t('saved.label')}
          enterKeyHint="done"
          value={text}
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
          style={[inputProps.style, styles.input, error !== null && styles.invalidInput]}
        />
        {error && (
          <Text variant="caption" color="danger">
            {error}
          </Text>
        )}
      </View>
      <ChipRow>
        {t('saved.labelSuggestions', { returnObjects: true }).map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === text}
            onPress={() => setText(suggestion)}
          />
        ))}
      </ChipRow>
      <Button label={submitLabel} isDisabled={isTooLong} onPress={handleSubmit} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  fieldHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fieldLabel: { flex: 1 },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  invalidInput: { borderColor: colors.danger },
}));
