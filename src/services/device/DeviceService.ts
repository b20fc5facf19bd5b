import type { Unsubscribe } from '../types';

export interface DeviceService {
  getAppVersion(): string;
  /** Returns the phone's language as a BCP 47 tag, such as `te-IN`. */
  getLocale(): string;
  /** Returns the layout direction of this launch. */
  isRightToLeft(): boolean;
  /** Sets the layout direction, which takes effect at the next launch. */
  setRightToLeft(isRightToLeft: boolean): void;
  restartApp(): void;
  hideSplashScreen(): Promise<void>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Calls `listener` when the app enters the foreground (true) or the background (false). */
  subscribeToAppState(listener: (isForeground: boolean) => void): Unsubscribe;
}
