import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { PreferenceStorage } from '@/services/PreferenceStorage';
import type { ThemeMode } from '@/theme';
import { readPreference, writePreference } from './preferences';

const THEME_MODE_KEY = 'themeMode';
const themeModeSchema = z.enum(['dark', 'light', 'system']);

export interface AppearanceState {
  themeMode: ThemeMode;
  /** Applies at once. The promise rejects if the choice could not be stored. */
  setThemeMode: (themeMode: ThemeMode) => Promise<void>;
}

export function saveThemeMode(storage: PreferenceStorage, themeMode: ThemeMode): Promise<void> {
  return writePreference(storage, THEME_MODE_KEY, themeMode);
}

export async function loadAppearanceStore(
  storage: PreferenceStorage,
): Promise<StoreApi<AppearanceState>> {
  const storedThemeMode = await readPreference(storage, THEME_MODE_KEY, themeModeSchema, 'dark');
  return createStore<AppearanceState>(set => ({
    themeMode: storedThemeMode,
    setThemeMode: themeMode => {
      set({ themeMode });
      return saveThemeMode(storage, themeMode);
    },
  }));
}
