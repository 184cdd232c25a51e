import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/services-context';
import type { Settings } from '@/stores/settings-store';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settingsStore } = useRuntime();
  const value = useStore(settingsStore, (settings) => settings[key]);
  return [value, (nextValue) => void settingsStore.setState({ [key]: nextValue })];
}
