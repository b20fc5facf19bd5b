import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Callout } from '../Callout';

function useFailedStorageOperation() {
  const { persistedStores } = useStores();
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = persistedStores.map(store => store.subscribe(listener));
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [persistedStores],
  );
  return useSyncExternalStore(subscribe, () =>
    persistedStores.map(store => store.getState().failedOperation).find(Boolean),
  );
}

/** Shows while any store cannot be read or written, with a way to try again. */
export function StorageFailureBanner() {
  const { t } = useTranslation();
  const { synchronizeAll } = useStores();
  const operation = useFailedStorageOperation();
  const message = operation ? t(`common.storage.${operation}`) : null;
  useAnnouncement(message);

  return (
    message && (
      <Callout
        tone="warning"
        icon="content-save-alert-outline"
        body={message}
        action={{ label: t('common.retry'), onPress: synchronizeAll }}
      />
    )
  );
}
