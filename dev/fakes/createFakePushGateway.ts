import { createEmitter } from '../../src/services/createEmitter';
import type { PushGateway } from '../../src/services/push/PushGateway';

export interface FakePushGateway extends PushGateway {
  /** Delivers `payload`, provided that the app has registered. */
  emitMessage(payload: unknown): void;
}

export const SAMPLE_NOTICE_MESSAGE = {
  type: 'serviceNotice',
  notice: {
    id: 'sample-blue-line-delay',
    text: {
      en: 'Test notice: Blue Line trains are running about 10 minutes late.',
      te: 'పరీక్ష సూచన: బ్లూ లైన్ రైళ్లు సుమారు 10 నిమిషాలు ఆలస్యంగా నడుస్తున్నాయి.',
      ur: 'آزمائشی اطلاع: بلیو لائن کی ٹرینیں تقریباً 10 منٹ دیر سے چل رہی ہیں۔',
    },
  },
};

/** `pendingPayloads` are delivered on registration, like messages sent while the app was closed. */
export function createFakePushGateway(pendingPayloads: unknown[] = []): FakePushGateway {
  const messages = createEmitter<unknown>();
  let isRegistered = false;
  return {
    onMessage: messages.subscribe,
    async register() {
      isRegistered = true;
      pendingPayloads.forEach(payload => messages.emit(payload));
    },
    emitMessage(payload) {
      if (isRegistered) {
        messages.emit(payload);
      }
    },
  };
}
