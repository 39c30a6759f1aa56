import type { z } from 'zod';
import type { PreferenceStorage } from '@/services/PreferenceStorage';

/** Returns `defaultValue` if the JSON under `key` is missing, unreadable or fails `schema`. */
export async function readPreference<Value>(
  storage: PreferenceStorage,
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): Promise<Value> {
  try {
    const json = await storage.getItem(key);
    return json === null ? defaultValue : schema.parse(JSON.parse(json));
  } catch {
    return defaultValue;
  }
}

export function writePreference(
  storage: PreferenceStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
