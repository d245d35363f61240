import { attempt } from 'es-toolkit';
import pLimit from 'p-limit';

import type { Services } from '@/types/services';
import { type Settings, settingsSchema } from '@/types/settings';

type SettingsServices = Pick<Services, 'settingsStorage'>;

const SETTINGS_KEY = 'settings';

// Each update reads, merges and writes, so overlapping updates would lose a field.
const serializeUpdate = pLimit(1);

export async function getSettings({ settingsStorage }: SettingsServices): Promise<Settings> {
  const json = await settingsStorage.getItem(SETTINGS_KEY);
  // Malformed JSON must not stop every start of the app.
  const [, value] = attempt((): unknown => JSON.parse(json ?? '{}'));
  return settingsSchema.parse(value ?? {});
}

export function updateSettings(
  services: SettingsServices,
  changes: Partial<Settings>,
): Promise<Settings> {
  return serializeUpdate(async () => {
    const settings = { ...(await getSettings(services)), ...changes };
    await services.settingsStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
    return settings;
  });
}
