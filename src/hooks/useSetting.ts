import { useStore } from 'zustand';
import { useStores } from '../context/AppContext';
import type { Settings } from '../stores/settings/createSettingsStore';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settings, state => state.value[key]);
}
