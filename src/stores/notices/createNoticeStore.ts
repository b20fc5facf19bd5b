import * as z from 'zod/mini';
import {
  pushMessageSchema,
  serviceNoticeSchema,
  type ServiceNotice,
} from '../../services/push/pushMessageSchema';
import type { Services } from '../../services/Services';
import type { NetworkStore } from '../network/createNetworkStore';
import { createPersistedStore, type PersistedStore } from '../persistence/createPersistedStore';
import { parseRecords, type StoredFormat } from '../persistence/storedFormat';

const MAX_NOTICE_COUNT = 50;

/** A dismissed notice stays stored, because a push service can deliver a message twice. */
const storedNoticeSchema = z.extend(serviceNoticeSchema, { isDismissed: z.boolean() });

type StoredNotice = z.infer<typeof storedNoticeSchema>;

const NOTICES_FORMAT: StoredFormat<StoredNotice[]> = {
  key: 'manzil.notices',
  version: 1,
  parse: data => parseRecords(storedNoticeSchema, data),
};

/** The service notices, newest first. */
export interface NoticeStore extends PersistedStore<StoredNotice[]> {
  /** Registers for push messages. Resolves once the stored notices are read. */
  start(): Promise<void>;
  dismissNotice(id: string): Promise<boolean>;
}

export function createNoticeStore(
  { push, storage }: Pick<Services, 'push' | 'storage'>,
  networkStore: Pick<NetworkStore, 'checkForUpdate'>,
): NoticeStore {
  const store = createPersistedStore(storage, NOTICES_FORMAT, []);

  function handleMessage(payload: unknown) {
    const message = pushMessageSchema.safeParse(payload).data;
    if (message?.type === 'serviceNotice') {
      void store.update(notices => addNotice(notices, message.notice));
    } else if (message?.type === 'refreshData') {
      void networkStore.checkForUpdate();
    }
  }

  async function start() {
    push.onMessage(handleMessage);
    // The app works without push, and the next launch registers again.
    push.register().catch(() => undefined);
    await store.synchronize();
  }

  function dismissNotice(id: string) {
    return store.update(notices =>
      notices.map(notice => (notice.id === id ? { ...notice, isDismissed: true } : notice)),
    );
  }

  return { ...store, start, dismissNotice };
}

function addNotice(notices: StoredNotice[], notice: ServiceNotice): StoredNotice[] {
  if (notices.some(({ id }) => id === notice.id)) {
    return notices;
  }
  return [{ ...notice, isDismissed: false }, ...notices].slice(0, MAX_NOTICE_COUNT);
}
