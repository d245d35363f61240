// Runs one real scan, adds it to the inventory in --database and prints the result as JSON.
import { createNodeTransports } from './node/createNodeTransports';
import { buildScanReport } from './scan/buildScanReport';
import { createScanServices } from './scan/createScanServices';
import { parseScanArguments } from './scan/parseScanArguments';
import { runManualScan } from './scan/runManualScan';

async function runScanCommand(): Promise<void> {
  const scanArguments = parseScanArguments(process.argv.slice(2));
  const services = createScanServices(scanArguments, createNodeTransports(scanArguments.localIp));
  const controller = new AbortController();
  process.on('SIGINT', () => controller.abort());
  try {
    const scanId = await runManualScan(services, { signal: controller.signal });
    console.log(JSON.stringify(await buildScanReport(services, scanId), null, 2));
  } finally {
    await services.database.close();
  }
}

runScanCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
