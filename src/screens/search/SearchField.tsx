import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { BackButton, IconButton } from '../../components';
import { createThemedStyles, radii, shadows, spacing, useTextInputProps } from '../../theme';

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
  onSubmit: () => void;
}

export function SearchField({ placeholder, query, onChange, onSubmit }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputProps = useTextInputProps(query || placeholder);

  return (
    <View style={styles.field}>
      <BackButton variant="plain" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={placeholder}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"

        enterKeyHint="search"

        placeholder={placeholder}

        value={query}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={[inputProps.style, styles.input]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('planner.search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  input: { flex: 1, minWidth: 0, minHeight: 54, paddingVertical: 0 },
}));
