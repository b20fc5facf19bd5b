import type { Language } from './languages';
import { aboutMessages } from './messages/about';
import { commonMessages } from './messages/common';
import { feedsMessages } from './messages/feeds';
import { homeMessages } from './messages/home';
import { linesMessages } from './messages/lines';
import { mapMessages } from './messages/map';
import { notificationsMessages } from './messages/notifications';
import { phasesMessages } from './messages/phases';
import { plannerMessages } from './messages/planner';
import { rideMessages } from './messages/ride';
import { savedMessages } from './messages/saved';
import { settingsMessages } from './messages/settings';
import { stationMessages } from './messages/station';
import { tripMessages } from './messages/trip';

export function getMessages<SelectedLanguage extends Language>(language: SelectedLanguage) {
  return {
    about: aboutMessages[language],
    common: commonMessages[language],
    feeds: feedsMessages[language],
    home: homeMessages[language],
    lines: linesMessages[language],
    map: mapMessages[language],
    notifications: notificationsMessages[language],
    phases: phasesMessages[language],
    planner: plannerMessages[language],
    ride: rideMessages[language],
    saved: savedMessages[language],
    settings: settingsMessages[language],
    station: stationMessages[language],
    trip: tripMessages[language],
  };
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof getMessages<'en'>> };
  }
}
