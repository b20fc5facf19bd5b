import { useStore } from 'zustand';
import { useStores } from '../context/AppContext';
import type { Network } from '../domain';

/** Returns the current network. The caller re-renders when a data update replaces it. */
export function useNetwork(): Network {
  return useStore(useStores().network, state => state.network);
}
