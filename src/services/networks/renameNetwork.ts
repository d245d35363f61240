import { requireNetwork, upsertNetwork } from '@/db/networkRepository';
import { customNameSchema } from '@/domain/edits';
import type { Services } from '@/types/services';

/** An empty `customName` reverts to the SSID. */
export function renameNetwork(
  { database }: Pick<Services, 'database'>,
  { networkId, customName }: { networkId: string; customName: string },
): Promise<void> {
  return database.withTransaction(async (sql) => {
    const network = await requireNetwork(sql, networkId);
    const validName = customNameSchema.parse(customName);
    await upsertNetwork(sql, { ...network, customName: validName === '' ? null : validName });
  });
}
