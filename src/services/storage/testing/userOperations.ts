import { DAY_MS, HOUR_MS } from '@/config/time';
import { pickBackup } from '@/services/backup/pickBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { confirmDeviceIdentity } from '@/services/devices/confirmDeviceIdentity';
import { deleteDevice } from '@/services/devices/deleteDevice';
import { mergeDevices } from '@/services/devices/mergeDevices';
import { splitDeviceIdentity } from '@/services/devices/splitDeviceIdentity';
import { trustDevices } from '@/services/devices/trustDevices';
import { unmergeDevice } from '@/services/devices/unmergeDevice';
import { updateDevice } from '@/services/devices/updateDevice';
import { deleteScan } from '@/services/history/deleteScan';
import { deleteNetwork } from '@/services/networks/deleteNetwork';
import { mergeNetworks } from '@/services/networks/mergeNetworks';

import { shortenRetention } from '../retention';
import { writeBackup } from './fixtures';
import { finishActiveScan } from './scanOperations';

const CLOCK_CHANGES_MS = [-400 * DAY_MS, -HOUR_MS, 3 * DAY_MS, 29 * DAY_MS, 400 * DAY_MS];

function listPairs(items) {
  return items.flatMap((left) => items.flatMap((right) => (left === right ? [] : [[left, right]])));
}

function listUnconfirmedDevices({ details }) {
  return details.filter((device) => device.identityUnconfirmed);
}

/** Returns the custom names and notes of `devices` and of their merged records. */
export function listUserTexts(devices): string[] {
  return devices
    .flatMap((device) => [device, ...(device.mergedRecords ?? [])])
    .flatMap(({ customName, note }) => [customName, note])
    .filter(Boolean);
}

/**
 * `listTargets` returns the arguments that the screens would offer. `listRemovedTexts` returns the
 * names and notes that the user gives up by running the operation.
 */
export const USER_OPERATIONS = {
  editDevice: {
    listTargets: ({ details }) => details,
    listRemovedTexts: ({ customName, note }) => [customName, note],
    run: (services, { id }) =>
      updateDevice(services, {
        deviceId: id,
        edits: { customName: services.createId(), note: services.createId() },
      }),
  },
  clearDevice: {
    listTargets: ({ details }) => details.filter(({ note }) => note !== ''),
    listRemovedTexts: ({ customName, note }) => [customName, note],
    run: (services, { id }) =>
      updateDevice(services, { deviceId: id, edits: { customName: '', note: '' } }),
  },
  trustDevice: {
    listTargets: ({ details }) => details,
    run: (services, { id }) => trustDevices(services, [id]),
  },
  confirmIdentity: {
    listTargets: listUnconfirmedDevices,
    run: (services, { id }) => confirmDeviceIdentity(services, id),
  },
  splitIdentity: {
    listTargets: listUnconfirmedDevices,
    run: (services, { id }) => splitDeviceIdentity(services, id),
  },
  mergeDevices: {
    listTargets: ({ details }) =>
      listPairs(details).filter(([source, target]) => source.networkId === target.networkId),
    run: (services, [source, target]) =>
      mergeDevices(services, { deviceId: source.id, intoDeviceId: target.id }),
  },
  unmergeDevice: {
    listTargets: ({ details }) => details.flatMap((device) => device.mergedRecords),
    run: (services, { id }) => unmergeDevice(services, id),
  },
  deleteDevice: {
    listTargets: ({ details }) => details,
    listRemovedTexts: (device) => listUserTexts([device]),
    run: (services, { id }) => deleteDevice(services, id),
  },
  deleteScan: {
    listTargets: ({ reports }) => reports,
    run: (services, { scan }) => deleteScan(services, scan.id),
  },
  mergeNetworks: {
    listTargets: ({ networks }) => listPairs(networks),
    run: (services, [network, known]) =>
      mergeNetworks(services, { networkId: network.id, knownNetworkId: known.id }),
  },
  deleteNetwork: {
    listTargets: ({ networks }) => networks.slice(1),
    listRemovedTexts: ({ id }, { details }) =>
      listUserTexts(details.filter(({ networkId }) => networkId === id)),
    run: (services, { id }) => deleteNetwork(services, id),
  },
  shortenRetention: { listTargets: () => [30], run: shortenRetention },
  changeClock: {
    listTargets: () => CLOCK_CHANGES_MS,
    run: ({ clock }, changeMs) => clock.advanceTime(changeMs),
  },
  finishScan: { listTargets: () => [null], run: finishActiveScan },
  restoreBackup: {
    listTargets: () => [null],
    async run(services) {
      services.files.pickedPath = await writeBackup(services);
      await restoreBackup(services, (await pickBackup(services)).backup);
    },
  },
};
