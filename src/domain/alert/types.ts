import type { Progress, ProgressEvent } from '../tracking';

export type LeadStations = 1 | 2;

/** `idle` is the absence of an alert: `startAlert` returns one that is `armed` or further. */
export type AlertState = 'idle' | 'armed' | 'approaching' | 'fired' | 'cancelled' | 'expired';

/** The notification for the end of one ride. */
export interface RideAlert {
  /** `due` lasts until the notification has been shown. A `skipped` one is never shown. */
  status: 'pending' | 'due' | 'fired' | 'skipped';
  /** When the timed notification is shown. Null for a ride that had ended when the alert started. */
  notifyAt: number | null;
  /** True when the timetable made it due, and no position did. */
  isEstimate: boolean;
}

export interface ArrivalAlert {
  id: string;
  originId: string;
  destinationId: string;
  leadStations: LeadStations;
  state: AlertState;
  /** ISO 8601. */
  startedAt: string;
  /** The `routeIndex` of the planned journey, for the deep link. */
  routeIndex: number;
  progress: Progress;
  /** One for each of `progress.rides`. */
  rideAlerts: RideAlert[];
}

export type AlertEvent =
  | ProgressEvent
  | { type: 'clockTick'; now: number }
  | { type: 'notificationShown' | 'notificationSkipped'; rideIndex: number }
  | { type: 'cancel' };
