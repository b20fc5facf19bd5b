import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PlannerParams = { originId?: string; destinationId?: string };

/** `departAt` (epoch milliseconds) and `routeIndex` pin one journey. Without them it is the next. */
export type JourneyParams = {
  originId: string;
  destinationId: string;
  departAt?: number;
  routeIndex?: number;
};

export type TabParamList = {
  Home: undefined;
  Lines: undefined;
  Map: { stationId?: string } | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Planner: PlannerParams | undefined;
  /** `purpose` says where the chosen station goes. */
  StationSearch: { purpose: 'origin' | 'destination' | 'home' | 'map' };
  Trip: JourneyParams & { leaveAt?: number; arriveBy?: number };
  LiveTracking: JourneyParams;
  ArrivalAlert: JourneyParams;
  Line: { lineId: string };
  Station: { stationId: string };
  Timetable: { stationId: string };
  Nearby: undefined;
  Phases: undefined;
  SavedTrips: undefined;
  Settings: undefined;
  About: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
