import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Callout, IconTile, ListRow } from '../../components';
import { useServices, useStores } from '../../context/AppContext';
import { getServiceDate, getTimetableDate } from '../../domain';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNetwork } from '../../hooks/useNetwork';
import { formatDate } from '../../i18n';
import { spacing } from '../../theme';

/** The timetable's date and, when an update address is configured, the check and its outcome. */
export function TimetableRow() {
  const { t } = useTranslation();
  const { networkData } = useServices();
  const date = formatDate(t, getServiceDate(getTimetableDate(useNetwork())));
  return (
    <View>
      <ListRow
        leading={<IconTile icon="update" />}
        title={t('settings.timetable')}
        subtitle={t('settings.timetableDate', { date })}
      />
      {networkData && <UpdateCheck date={date} />}
    </View>
  );
}

function UpdateCheck({ date }: { date: string }) {
  const { t } = useTranslation();
  const { network } = useStores();
  const status = useStore(network, state => state.updateStatus);
  // The outcome of a background check is not news to the rider.
  const [wasRequested, setWasRequested] = useState(false);
  const isChecking = status === 'checking';
  const outcome =
    wasRequested && !isChecking && status !== 'idle'
      ? t(`settings.update.${status}`, { date })
      : null;
  const hasSucceeded = status === 'updated' || status === 'upToDate';
  useAnnouncement(outcome);

  function handleCheck() {
    setWasRequested(true);
    void network.checkForUpdate();
  }

  return (
    <View style={styles.check}>
      {outcome && (
        <Callout
          tone={hasSucceeded ? 'accent' : 'warning'}
          icon={hasSucceeded ? 'check-circle-outline' : 'cloud-off-outline'}
          body={outcome}
        />
      )}
      <Button
        variant="tonal"
        label={isChecking ? t('settings.update.checking') : t('settings.checkForUpdates')}
        isDisabled={isChecking}
        onPress={handleCheck}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  check: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
