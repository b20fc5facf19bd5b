import { useTranslation } from 'react-i18next';
import type { UnplannedTrip } from '../domain';
import { useNames } from './useNames';

/** Returns a function that tells the rider why a trip cannot be planned. */
export function useUnplannedText(): (reason: UnplannedTrip) => { title: string; body: string } {
  const { t } = useTranslation();
  const { getStationName } = useNames();
  return reason => {
    const station = 'stationId' in reason ? getStationName(reason.stationId) : '';
    return {
      title: t(`common.unplanned.${reason.status}.title`),
      body: t(`common.unplanned.${reason.status}.body`, { station }),
    };
  };
}
