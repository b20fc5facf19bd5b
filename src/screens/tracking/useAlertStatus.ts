import { useStore } from 'zustand';
import { useStores } from '../../context/AppContext';
import { isSameJourney, type Journey } from '../../domain';

/** Returns whether the banner shows an alert for `journey`, and whether that one has fired. */
export function useAlertStatus(journey: Journey): 'active' | 'fired' | null {
  return useStore(useStores().alert.state, ({ alert, banner }) =>
    alert && banner && isSameJourney(alert.progress.journey, journey) ? banner.status : null,
  );
}
