import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { NotificationService } from '../services/notifications/NotificationService';
import type { LayoutDirectionController } from '../stores/layoutDirection/createLayoutDirectionController';
import { URL_PREFIX } from './links';
import type { RootStackParamList } from './types';

const EARLIEST_INSTANT = Date.UTC(2017, 0);
const LATEST_INSTANT = Date.UTC(2100, 0);

/** Parses epoch milliseconds or an ISO instant. Anything else counts as absent. */
function parseInstant(text: string): number | undefined {
  // A query string decodes the plus sign of an offset as a space.
  const instant = /^\d+$/.test(text) ? Number(text) : Date.parse(text.replace(' ', '+'));
  return instant >= EARLIEST_INSTANT && instant < LATEST_INSTANT ? instant : undefined;
}

function parseIndex(text: string): number | undefined {
  return /^\d$/.test(text) ? Number(text) : undefined;
}

const JOURNEY_PATH = 'trip/:originId/:destinationId';
const JOURNEY_PARSERS = { departAt: parseInstant, routeIndex: parseIndex };

const config: LinkingOptions<RootStackParamList>['config'] = {
  // A link opens above Home, so that Back always leads somewhere.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Home: '', Lines: 'lines', Map: 'map' } },
    Planner: 'plan',
    StationSearch: 'search/:purpose(origin|destination|home|map)',
    Trip: {
      path: JOURNEY_PATH,
      parse: { ...JOURNEY_PARSERS, leaveAt: parseInstant, arriveBy: parseInstant },
    },
    LiveTracking: { path: `${JOURNEY_PATH}/live`, parse: JOURNEY_PARSERS },
    ArrivalAlert: { path: `${JOURNEY_PATH}/alert`, parse: JOURNEY_PARSERS },
    Line: 'lines/:lineId',
    Station: 'stations/:stationId',
    Timetable: 'stations/:stationId/timetable',
    Nearby: 'nearby',
    Phases: 'phases',
    SavedTrips: 'saved',
    Settings: 'settings',
    About: 'about',
    NotFound: '*',
  },
};

/** Opens the URLs of links, of tapped notifications, and of a restart for a language change. */
export function createLinking(
  notifications: NotificationService,
  layoutDirection: LayoutDirectionController,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [URL_PREFIX],
    config,
    async getInitialURL() {
      const launchUrl = (await notifications.getInitialUrl()) ?? (await Linking.getInitialURL());
      return layoutDirection.handleLaunch(launchUrl);
    },
    subscribe(listener) {
      const linkSubscription = Linking.addEventListener('url', ({ url }) => listener(url));
      const unsubscribeFromNotifications = notifications.subscribeToUrls(listener);
      return () => {
        linkSubscription.remove();
        unsubscribeFromNotifications();
      };
    },
  };
}
