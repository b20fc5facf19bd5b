import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Icon, IconTile, ListCard, ListRow, TextButton, type IconName } from '../../components';
import { useStores } from '../../context/AppContext';
import { joinLabel } from '../../i18n';
import { useTheme, type Tone } from '../../theme';
import type { Requirement } from './useAlertSetup';

type SoundRefusal = 'notificationsDenied' | 'soundFailed';

interface RequirementCardProps {
  onFix: (requirement: Requirement) => void;
  onSoundRefusal: (refusal: SoundRefusal) => void;
}

/** Each permission with its effect on the alert and a way to fix it, and the test sound. */
export function RequirementCard({ onFix, onSoundRefusal }: RequirementCardProps) {
  const { t } = useTranslation();
  const requirements = useStore(useStores().alert.state, state => state.requirements);
  const notifications = requirements?.notificationPermission ?? 'requestable';
  const isLocationOff = requirements?.isLocationEnabled === false;
  const location = isLocationOff ? 'disabled' : (requirements?.locationPermission ?? 'requestable');

  function getFixAction(requirement: Requirement, label: string = t('ride.needs.allow')) {
    return { label, onPress: () => onFix(requirement) };
  }

  return (
    <ListCard>
      {notifications === 'granted' ? (
        <RequirementRow
          icon="bell-outline"
          title={t('ride.needs.notifications.title')}
          status={t('ride.needs.allowed')}
        />
      ) : (
        <RequirementRow
          icon="bell-off-outline"
          tone={notifications === 'blocked' ? 'warning' : 'accent'}
          title={t('ride.needs.notifications.title')}
          status={t(`ride.needs.notifications.${notifications}`)}
          action={getFixAction('notifications')}
        />
      )}
      {location === 'background' ? (
        <RequirementRow
          icon="map-marker-outline"
          title={t('ride.needs.location.title')}
          status={t('ride.needs.location.background')}
        />
      ) : (
        <RequirementRow
          icon="map-marker-off-outline"
          title={t('ride.needs.location.title')}
          status={t(`ride.needs.location.${location}`)}
          action={getFixAction(
            'location',
            isLocationOff ? t('common.location.switchOn') : undefined,
          )}
        />
      )}
      {requirements?.canScheduleExactly === false && (
        <RequirementRow
          icon="alarm-off"
          tone="warning"
          title={t('ride.needs.exactAlarms.title')}
          status={t('ride.needs.exactAlarms.off')}
          action={getFixAction('exactAlarms')}
        />
      )}
      <TestSoundRow onRefusal={onSoundRefusal} />
    </ListCard>
  );
}

function TestSoundRow({ onRefusal }: { onRefusal: (refusal: SoundRefusal) => void }) {
  const { t } = useTranslation();
  const { alert } = useStores();
  const [isPlaying, setIsPlaying] = useState(false);

  // On Android the sound repeats, so leaving the screen stops it, unless it may be an alert's.
  useEffect(
    () => () => {
      if (isPlaying && !alert.state.getState().banner) {
        void alert.dismissAlert();
      }
    },
    [alert, isPlaying],
  );

  async function handleTest() {
    const result = await alert.playTestSound();
    if (result === 'played') {
      setIsPlaying(true);
    } else {
      onRefusal(result === 'notificationsDenied' ? result : 'soundFailed');
    }
  }

  function handleStop() {
    void alert.dismissAlert();
    setIsPlaying(false);
  }

  return (
    <RequirementRow
      icon="volume-high"
      title={t('ride.needs.sound.title')}
      status={t(isPlaying ? 'ride.needs.sound.played' : 'ride.needs.sound.idle')}
      action={
        isPlaying
          ? { label: t('ride.needs.sound.stop'), onPress: handleStop }
          : { label: t('ride.needs.sound.test'), onPress: handleTest }
      }
    />
  );
}

interface RequirementRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  status: string;
  /** Without one, the row shows that the requirement is met. */
  action?: { label: string; onPress: () => void };
}

function RequirementRow({ icon, tone, title, status, action }: RequirementRowProps) {
  const { isLargeText } = useTheme();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={status}
      trailing={
        action ? (
          <TextButton {...action} accessibilityLabel={joinLabel([action.label, title])} />
        ) : (
          !isLargeText && <Icon name="check-circle" color="accent" />
        )
      }
    />
  );
}
