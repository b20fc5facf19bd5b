import { useTranslation } from 'react-i18next';
import { useNetwork } from '../../hooks/useNetwork';
import { useSetting } from '../../hooks/useSetting';
import { getStationName } from '../../i18n';
import type { SavedTrip } from '../../stores/savedTrips/savedTrip';

/** Returns a function that names a saved trip. A removed station keeps the name it was saved with. */
export function useSavedTripNames() {
  const { t } = useTranslation();
  const { stationsById } = useNetwork();
  const script = useSetting('stationScript');

  return function getTripNames(trip: SavedTrip) {
    const from = getStationName(stationsById.get(trip.originId) ?? trip.originNames, script);
    const to = getStationName(
      stationsById.get(trip.destinationId) ?? trip.destinationNames,
      script,
    );
    const route = t('common.fromTo', { from, to });
    return { from, to, route, title: trip.label ?? route };
  };
}
