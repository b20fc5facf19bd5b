import type { TFunction } from 'i18next';
import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/i18n/languages';
import type { App } from './test';

type Scenario = Record<string, string | number>;

export interface ScreenState {
  path: string;
  scenario?: Scenario;
  hasSavedTrips?: boolean;
  /** The steps from the opened path to the state. */
  prepare?: (app: App, t: TFunction) => Promise<void>;
}

const TRIP = '/trip/KUK/HTC';
/** Osmania Medical College to Road No 5 Jubilee Hills. */
const LONG_NAME_TRIP = '/trip/OMC/JR5';
const PINNED_JOURNEY = `departAt=${Date.parse('2027-01-13T09:02:04+05:30')}&routeIndex=0`;

const atTime = (time: string) => ({ now: `2027-01-13T${time}:00+05:30` });
const startAlert = (app: App, t: TFunction) => app.press(t('ride.alert.start'));

export const SCREEN_STATES: Record<string, ScreenState> = {
  home: { path: '/', hasSavedTrips: true },
  'home-first-launch': { path: '/', scenario: { location: 'ask' } },
  'home-denied': { path: '/', scenario: { location: 'denied' } },
  'home-location-off': { path: '/', scenario: { location: 'off' } },
  'home-locating': { path: '/', scenario: { location: 'locating' } },
  'home-approximate-notice': { path: '/', scenario: { location: 'approximate', notice: 'shown' } },
  'home-far-away': { path: '/', scenario: { lat: 17.97, lon: 79.59 } },
  'home-one-direction-ended': { path: '/', scenario: atTime('23:30'), hasSavedTrips: true },
  'home-after-hours': { path: '/', scenario: atTime('23:55') },
  'home-expired-timetable': { path: '/', scenario: { now: '2030-02-06T09:01:00+05:30' } },
  'planner-empty': { path: '/plan' },
  'planner-recent': {
    path: '/plan?originId=OMC&destinationId=JR5',
    async prepare(app, t) {
      await app.press(t('planner.findRoute'));
      await app.press(t('common.back'));
    },
  },
  'planner-same-station': { path: '/plan?originId=AME&destinationId=AME' },
  'planner-time-picker': {
    path: '/plan',
    prepare: (app, t) => app.press(t('planner.modes.arriveBy'), 'radio'),
  },
  'search-all': { path: '/search/destination' },
  'search-results': { path: '/search/destination', prepare: app => app.typeText('cha') },
  'search-beyond-reach': { path: '/search/destination', prepare: app => app.typeText('airport') },
  'search-no-match': { path: '/search/destination', prepare: app => app.typeText('zzzzqq') },
  trip: { path: TRIP },
  'trip-long-names': { path: LONG_NAME_TRIP },
  'trip-other-route': { path: '/trip/PAR/MKL', scenario: atTime('09:00') },
  'trip-departed': { path: `${TRIP}?${PINNED_JOURNEY}`, scenario: atTime('09:04') },
  'trip-last-connection': { path: '/trip/BTN/ESI', scenario: atTime('21:30') },
  'trip-no-connection': { path: '/trip/RDG/LBN', scenario: atTime('22:55') },
  'trip-walk': { path: '/trip/PRG/JBS' },
  'trip-details': { path: TRIP, prepare: (app, t) => app.press(new RegExp(`^${t('trip.fare')},`)) },
  'trip-save': { path: LONG_NAME_TRIP, prepare: (app, t) => app.press(t('trip.save')) },
  'trip-save-failed': {
    path: TRIP,
    scenario: { storage: 'full' },
    async prepare(app, t) {
      await app.press(t('trip.save'));
      await app.press(t('saved.saveTrip'));
    },
  },
  'trip-unknown-station': { path: '/trip/KUK/XYZ' },
  'alert-setup': { path: `${TRIP}/alert`, scenario: { location: 'foregroundOnly' } },
  'alert-long-names': { path: `${LONG_NAME_TRIP}/alert`, scenario: { notifications: 'inexact' } },
  'alert-denied': {
    path: `${TRIP}/alert`,
    scenario: { notifications: 'denied' },
    prepare: startAlert,
  },
  'alert-active': { path: `${LONG_NAME_TRIP}/alert`, prepare: startAlert },
  'tracking-before-departure': { path: `${LONG_NAME_TRIP}/live` },
  'tracking-live': { path: `${TRIP}/live?${PINNED_JOURNEY}`, scenario: atTime('09:07') },
  'tracking-estimate': {
    path: `${TRIP}/live?${PINNED_JOURNEY}`,
    scenario: { ...atTime('09:25'), vehicleFeed: 'stale' },
  },
  'tracking-changing': { path: `${TRIP}/live?${PINNED_JOURNEY}`, scenario: atTime('09:16') },
  'tracking-arrived': { path: `${TRIP}/live?${PINNED_JOURNEY}`, scenario: atTime('09:39') },
  'tracking-next-station': {
    path: `${TRIP}/live?${PINNED_JOURNEY}`,
    scenario: { ...atTime('09:07'), vehicleFeed: 'silent', location: 'denied' },
    prepare: (app, t) => app.press(t('ride.tracking.onThisTrain')),
  },
  'tracking-confirm-station': {
    path: `${TRIP}/live?${PINNED_JOURNEY}`,
    scenario: { ...atTime('09:04'), vehicleFeed: 'silent', location: 'denied' },
    async prepare(app, t) {
      await app.press(t('ride.tracking.onThisTrain'));
      await app.press(/^(HITEC City|హైటెక్ సిటీ)$/);
    },
  },
  map: { path: '/map' },
  'map-station': { path: '/map?stationId=KHA', scenario: { mapLabels: 'both' } },
  'map-options': { path: '/map', prepare: (app, t) => app.press(t('map.options')) },
  lines: { path: '/lines' },
  line: { path: '/lines/RED' },
  station: { path: '/stations/AME' },
  'station-after-hours': { path: '/stations/MGB', scenario: atTime('23:55') },
  'station-not-open': { path: '/stations/CHANDRAYANGUTTA' },
  timetable: { path: '/stations/AME/timetable' },
  nearby: { path: '/nearby' },
  'nearby-denied': { path: '/nearby', scenario: { location: 'denied' } },
  phases: { path: '/phases' },
  saved: { path: '/saved', hasSavedTrips: true },
  'saved-empty': { path: '/saved' },
  'saved-options': {
    path: '/saved',
    hasSavedTrips: true,
    prepare: (app, t) => app.press(t('saved.options', { trip: 'Work' })),
  },
  'saved-undo': {
    path: '/saved',
    hasSavedTrips: true,
    async prepare(app, t) {
      await app.press(t('saved.options', { trip: 'Work' }));
      await app.press(t('saved.delete'));
    },
  },
  settings: { path: '/settings' },
  'settings-update': {
    path: '/settings',
    prepare: (app, t) => app.press(t('settings.checkForUpdates')),
  },
  about: { path: '/about' },
  'not-found': { path: '/tickets' },
};

export async function openScreenState(
  app: App,
  state: ScreenState,
  language: Language,
  scenario: Scenario = {},
) {
  if (state.hasSavedTrips) {
    await app.storeSavedTrips();
  }
  const stationScript = language === 'te' ? 'te' : 'en';
  await app.open(state.path, { language, stationScript, ...scenario, ...state.scenario });
  await state.prepare?.(app, createI18n(language).t);
  await app.waitUntilStill();
}
