import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card, SegmentedControl, Text } from '../../components';
import { useStores } from '../../context/AppContext';
import { LANGUAGES, STATION_SCRIPTS, type Language } from '../../i18n';
import { SETTINGS_URL } from '../../navigation/links';
import { APPEARANCES, MAP_LABEL_MODES } from '../../stores/settings/createSettingsStore';
import { spacing } from '../../theme';

/** Each language is named in itself, so that a rider can find theirs from any other. */
const NATIVE_NAMES = { en: 'English', te: 'తెలుగు', ur: 'اردو', hi: 'हिन्दी' };

export function PreferenceCard() {
  const { t } = useTranslation();
  const { settings, layoutDirection } = useStores();
  const { uiLanguage, stationScript, mapLabels, appearance } = useStore(
    settings,
    state => state.value,
  );

  async function handleLanguageChange(language: Language) {
    await settings.changeSettings({ uiLanguage: language });
    await layoutDirection.applyDirection(SETTINGS_URL);
  }

  return (
    <Card isPadded style={styles.card}>
      <Preference
        label={t('settings.language')}
        note={t('settings.languageNote')}
        options={LANGUAGES.map(value => ({ value, label: NATIVE_NAMES[value] }))}
        value={uiLanguage}
        onChange={handleLanguageChange}
      />
      <Preference
        label={t('settings.stationScript')}
        options={STATION_SCRIPTS.map(value => ({ value, label: NATIVE_NAMES[value] }))}
        value={stationScript}
        onChange={value => settings.changeSettings({ stationScript: value })}
      />
      <Preference
        label={t('settings.mapLabels')}
        options={MAP_LABEL_MODES.map(value => ({
          value,
          label: t(`settings.mapLabelModes.${value}`),
        }))}
        value={mapLabels}
        onChange={value => settings.changeSettings({ mapLabels: value })}
      />
      <Preference
        label={t('settings.appearance')}
        options={APPEARANCES.map(value => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={appearance}
        onChange={value => settings.changeSettings({ appearance: value })}
      />
    </Card>
  );
}

type PreferenceProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  note?: string;
};

function Preference<Value extends string>({ note, ...controlProps }: PreferenceProps<Value>) {
  return (
    <View style={styles.preference}>
      <Text variant="bodyStrong">{controlProps.label}</Text>
      <SegmentedControl {...controlProps} />
      {note && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  preference: { gap: 6 },
});
