import { insertToolResult } from '@/db/toolResultRepository';
import { shareBackup } from '@/services/backup/shareBackup';
import { updateDevice } from '@/services/devices/updateDevice';
import { findDevice } from '@/services/scan/testing/queries';
import { NodeFiles } from '@dev/node/NodeFiles';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, PRINTER, TV } from '@dev/testing/testHosts';

export const NOTE = "Toner's low; DROP TABLE devices; -- 🖨";

export async function createFileServices() {
  const databasePath = await new NodeFiles().prepareExportPath('netroster.db');
  return { ...createTestServices(databasePath), databasePath };
}

/** Stores 1 network, 4 devices, 2 scans, a note and a tool result that belongs to no network. */
export async function recordSampleData(services) {
  await recordScan(services, [GATEWAY, PRINTER]);
  await recordScan(services, [GATEWAY, PRINTER, TV]);
  const printer = await findDevice(services, 'printer-1');
  await updateDevice(services, {
    deviceId: printer.id,
    edits: { customName: 'Study printer', note: NOTE },
  });
  await services.database.withConnection((sql) =>
    insertToolResult(sql, {
      id: 'result-1',
      networkId: null,
      networkName: null,
      at: services.clock.getTime(),
      connectionType: 'cellular',
      kind: 'speed',
      payload: {
        downMbps: 90,
        upMbps: 20,
        latencyMs: 14,
        server: 'api.example',
        downSamples: [],
        upSamples: [],
      },
    }),
  );
  return services;
}

/** Returns the path of the shared file. */
export async function writeBackup(services): Promise<string> {
  await shareBackup(services);
  return services.files.sharedFiles.at(-1).path;
}

export function queryRows(services, statement: string) {
  return services.database.withConnection((sql) => sql.queryRows(statement));
}
