import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, ButtonRow, Sheet, Text } from '../../components';
import { useStores } from '../../context/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { getStationName } from '../../i18n';
import { NextStationSheet } from '../tracking/NextStationSheet';
import type { Refusal, useAlertSetup } from './useAlertSetup';

interface AlertSetupSheetProps {
  name: Refusal | 'nextStation';
  setup: ReturnType<typeof useAlertSetup>;
}

/** The question or explanation that is open above the setup screen. */
export function AlertSetupSheet({ name, setup }: AlertSetupSheetProps) {
  const { t } = useTranslation();
  const script = useSetting('stationScript');
  const destination = useStore(useStores().alert.state, ({ banner }) => banner?.destination);
  const station = destination ? getStationName(destination, script) : '';

  function handleClose() {
    setup.setDialog(null);
  }

  if (name === 'nextStation') {
    return (
      <NextStationSheet
        stationIds={setup.nameableStationIds}
        onSelect={setup.nameNextStation}
        onClose={handleClose}
      />
    );
  }
  return (
    <Sheet title={t(`ride.refusal.${name}.title`)} onClose={handleClose}>
      <Text color="textSecondary">{t(`ride.refusal.${name}.body`, { station })}</Text>
      {name === 'alertActive' && (
        <ButtonRow>
          <Button
            label={t('ride.refusal.alertActive.keep')}
            variant="tonal"
            onPress={handleClose}
          />
          <Button
            label={t('ride.refusal.alertActive.replace')}
            onPress={() => setup.startAlert(true)}
          />
        </ButtonRow>
      )}
      {name === 'notificationsDenied' && (
        <Button
          label={t('ride.refusal.notificationsDenied.action')}
          onPress={() => setup.fixRequirement('notifications')}
        />
      )}
      {name === 'notificationFailed' && (
        <Button label={t('common.retry')} onPress={() => setup.startAlert()} />
      )}
    </Sheet>
  );
}
