export { isAlertActive, reduceAlert, startAlert } from './alert';
export { getTimeRefusal, type TimeRefusal } from './timeRefusal';
export { type AlertTrigger, getAlertTriggers } from './triggers';
export type * from './types';
