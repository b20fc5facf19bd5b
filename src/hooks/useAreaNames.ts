import type { Network } from '../domain';
import { useNames } from './useNames';
import { useNetwork } from './useNetwork';

/**
 * Finds the station or place called `name`. A place's aliases are left out: they are search terms,
 * and may name something else close by.
 */
function findLocalNames({ document: { stations, places } }: Network, name: string) {
  return (
    stations.find(station => station.nameEn === name) ??
    places.find(place => place.name === name) ??
    stations.find(station => station.aliases.includes(name))
  );
}

/** Returns lookups, in the station script, for names that the document holds only in English. */
export function useAreaNames() {
  const network = useNetwork();
  const { getPlaceName } = useNames();

  function getAreaName(name: string): string {
    return getPlaceName({ ...findLocalNames(network, name), name });
  }

  /** Every station script runs left to right, so the comma is the same in every language. */
  function formatAreaList(names: string[]): string {
    return names.map(getAreaName).join(', ');
  }

  return { getAreaName, formatAreaList };
}
