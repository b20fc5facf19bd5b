import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useServices, useStores } from '../../context/AppContext';
import {
  createProgress,
  getNameableStationIds,
  isAlertActive,
  isSameJourney,
  reduceProgress,
  type LeadStations,
  type PlannedJourney,
} from '../../domain';
import { getJourneyParams } from '../../navigation/getJourneyParams';
import type { AlertController } from '../../stores/alert/types';
import type { Stores } from '../../stores/createStores';
import { useAlertStatus } from '../tracking/useAlertStatus';

export type Requirement = Parameters<AlertController['fixRequirement']>[0];

/** A refusal that needs the rider's answer. */
export type Refusal = 'alertActive' | 'notificationsDenied' | 'notificationFailed';

type Dialog = Refusal | 'nextStation' | 'settingsFailed' | 'soundFailed';

const DEFAULT_LEAD: LeadStations = 1;

/** Returns what an active alert or Live tracking already knows of `journey`. */
function findKnownSetup(stores: Stores, journey: PlannedJourney) {
  const { alert } = stores.alert.state.getState();
  if (alert && isAlertActive(alert) && isSameJourney(alert.progress.journey, journey)) {
    return { progress: alert.progress, leadStations: alert.leadStations };
  }
  const progress = stores.liveTracking.getState().session?.getState().progress;
  return progress && isSameJourney(progress.journey, journey)
    ? { progress, leadStations: DEFAULT_LEAD }
    : null;
}

export function useAlertSetup(journey: PlannedJourney) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const stores = useStores();
  const { alert, network } = stores;
  const isUpdate = useAlertStatus(journey) === 'active';
  const [initialSetup] = useState(
    () =>
      findKnownSetup(stores, journey) ?? {
        progress: createProgress(network.getState().network, journey, clock.now()),
        leadStations: DEFAULT_LEAD,
      },
  );
  const [leadStations, setLeadStations] = useState<LeadStations>(initialSetup.leadStations);
  const [namedStation, setNamedStation] = useState<{ stationId: string; now: number } | null>(null);
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const [isStarting, setIsStarting] = useState(false);

  // Progress never goes backwards, so a corrected choice applies to the initial progress.
  const progress = useMemo(
    () =>
      namedStation
        ? reduceProgress(network.getState().network, initialSetup.progress, {
            type: 'nextStationNamed',
            ...namedStation,
          })
        : initialSetup.progress,
    [initialSetup, namedStation, network],
  );

  useEffect(() => {
    void alert.reconcile();
  }, [alert]);

  async function startAlert(shouldReplace = isUpdate) {
    setDialog(null);
    setIsStarting(true);
    const result = await alert.startAlert(journey, leadStations, {
      routeIndex: journey.routeIndex,
      progress: namedStation
        ? progress
        : (findKnownSetup(stores, journey) ?? initialSetup).progress,
      shouldReplace,
    });
    setIsStarting(false);
    switch (result) {
      case 'started':
        if (navigation.isFocused()) {
          navigation.dispatch(StackActions.popTo('LiveTracking', getJourneyParams(journey)));
        }
        break;
      case 'alertActive':
      case 'notificationsDenied':
      case 'notificationFailed':
        setDialog(result);
        break;
      // The screen shows the other refusals as soon as they apply.
    }
  }

  return {
    progress,
    leadStations,
    setLeadStations,
    dialog,
    setDialog,
    isUpdate,
    isStarting,
    startAlert,
    nameableStationIds: getNameableStationIds(initialSetup.progress),
    namedStationId: namedStation?.stationId,
    nameNextStation(stationId: string) {
      setNamedStation({ stationId, now: clock.now() });
      setDialog(null);
    },
    fixRequirement(requirement: Requirement) {
      setDialog(null);
      alert.fixRequirement(requirement).catch(() => setDialog('settingsFailed'));
    },
  };
}
