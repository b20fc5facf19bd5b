import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconTile, ListCard, ListRow, Screen, Section, Sheet, Text } from '../../components';
import { useServices } from '../../context/AppContext';
import { useNetwork } from '../../hooks/useNetwork';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { PreferenceCard } from './PreferenceCard';
import { TimetableRow } from './TimetableRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { device, feedbackEmail } = useServices();
  const { attributions } = useNetwork().document;
  const [isMailAppMissing, setIsMailAppMissing] = useState(false);
  const version = device.getAppVersion();

  function handleSendFeedback() {
    const subject = encodeURIComponent(t('settings.feedbackSubject', { version }));
    device
      .openUrl(`mailto:${feedbackEmail ?? ''}?subject=${subject}`)
      .catch(() => setIsMailAppMissing(true));
  }

  return (
    <Screen
      title={t('settings.title')}
      sheet={isMailAppMissing && <MailFallbackSheet onClose={() => setIsMailAppMissing(false)} />}>
      <PreferenceCard />
      <ListCard>
        <TimetableRow />
        <ListRow
          leading={<IconTile icon="information-outline" />}
          title={t('about.title')}
          subtitle={t('settings.aboutCaption')}
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          leading={<IconTile icon="email-outline" />}
          title={t('settings.feedback')}
          subtitle={t('settings.version', { version })}
          trailingIcon="chevron-right"
          onPress={handleSendFeedback}
        />
      </ListCard>
      <Section title={t('settings.credits')}>
        <Card isPadded style={styles.credits}>
          <Text>{t('settings.independence')}</Text>
          {attributions.map(attribution => (
            <Text key={attribution} variant="caption" color="textSecondary">
              {attribution}
            </Text>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

function MailFallbackSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { device, feedbackEmail } = useServices();
  return (
    <Sheet title={t('settings.noMailApp')} onClose={onClose}>
      <Text>
        {feedbackEmail
          ? t('settings.writeTo', { version: device.getAppVersion() })
          : t('settings.setUpMail')}
      </Text>
      {feedbackEmail && (
        <Text variant="heading" color="accent" selectable>
          {feedbackEmail}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  credits: { gap: spacing.sm },
});
