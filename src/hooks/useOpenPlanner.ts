import { useNavigation } from '@react-navigation/native';
import { useStores } from '../context/AppContext';
import type { PlannerParams } from '../navigation/types';

/**
 * Returns a function that opens the planner with one end of the trip set. The other end is the
 * one that was last set this way, so "Plan from" on one station and "Plan to" on another combine.
 */
export function useOpenPlanner(): (tripEnd: PlannerParams) => void {
  const navigation = useNavigation();
  const { plannerDraft } = useStores();
  return tripEnd => {
    const { originId, destinationId } = { ...plannerDraft.getState(), ...tripEnd };
    const params = originId === destinationId ? tripEnd : { originId, destinationId };
    plannerDraft.setState(params, true);
    navigation.navigate('Planner', params, { pop: true });
  };
}
