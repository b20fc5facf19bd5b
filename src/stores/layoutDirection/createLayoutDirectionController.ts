import * as z from 'zod/mini';
import { isRightToLeftLanguage } from '../../i18n/languages';
import type { Services } from '../../services/Services';
import { createPersistedStore } from '../persistence/createPersistedStore';
import type { StoredFormat } from '../persistence/storedFormat';
import type { SettingsStore } from '../settings/createSettingsStore';

const pendingRestartSchema = z.nullable(z.object({ returnUrl: z.nullable(z.string()) }));

const FORMAT: StoredFormat<z.infer<typeof pendingRestartSchema>> = {
  key: 'manzil.pendingRestart',
  version: 1,
  parse: data => ({ value: pendingRestartSchema.parse(data), invalidRecords: [] }),
};

/** Keeps the native layout direction, which changes only on a restart, in step with the language. */
export interface LayoutDirectionController {
  /** Restarts the app into `returnUrl` if the language needs the other direction. */
  applyDirection(returnUrl: string | null): Promise<void>;
  /**
   * Call when the interface launches with `launchUrl`. Resolves to the URL to open. The launch
   * that follows a restart never restarts again, so a stale direction cannot cause a loop.
   */
  handleLaunch(launchUrl: string | null): Promise<string | null>;
}

/** `synchronizeStores` resolves to true when no change is left that a restart would lose. */
export function createLayoutDirectionController(
  { device, storage }: Pick<Services, 'device' | 'storage'>,
  settings: SettingsStore,
  synchronizeStores: () => Promise<boolean>,
): LayoutDirectionController {
  const pendingRestart = createPersistedStore(storage, FORMAT, null);

  async function applyDirection(returnUrl: string | null) {
    if (!(await synchronizeStores())) {
      return;
    }
    const isRightToLeft = isRightToLeftLanguage(settings.getState().value.uiLanguage);
    device.setRightToLeft(isRightToLeft);
    if (
      isRightToLeft !== device.isRightToLeft() &&
      (await pendingRestart.update(() => ({ returnUrl })))
    ) {
      device.restartApp();
    }
  }

  async function handleLaunch(launchUrl: string | null) {
    await pendingRestart.synchronize();
    const restart = pendingRestart.getState().value;
    if (restart) {
      await pendingRestart.update(() => null);
      return restart.returnUrl;
    }
    await applyDirection(launchUrl);
    return launchUrl;
  }

  return { applyDirection, handleLaunch };
}
