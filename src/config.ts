export interface AppConfig {
  /** HTTPS address of the network document. With null the app uses its bundled data only. */
  networkDataUrl: string | null;
  /** HTTPS address of the vehicle positions. With null, tracking uses the timetable or the phone. */
  vehicleFeedUrl: string | null;
  /** With null the mail composer opens without a recipient. */
  feedbackEmail: string | null;
}

export const config: AppConfig = {
  networkDataUrl: null,
  vehicleFeedUrl: null,
  feedbackEmail: null,
};
