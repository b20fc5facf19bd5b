import { useMemo } from 'react';
import { bundledDocument } from '../data/bundledNetwork';
import { getLineName, getPlaceName, getStationName } from '../i18n';
import { useNetwork } from './useNetwork';
import { useSetting } from './useSetting';

/** Returns name lookups in the rider's script and language. An unknown ID stands for its name. */
export function useNames() {
  const network = useNetwork();
  const script = useSetting('stationScript');
  const language = useSetting('uiLanguage');

  return useMemo(
    () => ({
      getStationName(stationId: string): string {
        // A journey under way can still name a station that an update has removed.
        const station =
          network.stationsById.get(stationId) ??
          bundledDocument.stations.find(({ id }) => id === stationId);
        return station ? getStationName(station, script) : stationId;
      },
      getLineName(lineId: string): string {
        const line = network.linesById.get(lineId);
        return line ? getLineName(line, language) : lineId;
      },
      getPlaceName: (place: Parameters<typeof getPlaceName>[0]) => getPlaceName(place, script),
    }),
    [network, script, language],
  );
}
