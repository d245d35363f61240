import { listPortsInState } from '@/domain/network/listPortsInState';
import { buildPorts } from '@dev/fakes/buildHost';

import { decodePorts, encodePorts } from './portEncoding';

it.each(['closed', 'filtered', 'inconclusive'])('restores open and %s ports', (otherPortState) => {
  const ports = buildPorts([{ port: 22, banner: 'SSH-2.0-dropbear' }, 443], otherPortState);

  expect(decodePorts(encodePorts(ports))).toEqual(ports);
});

it('keeps the port order that stored rows depend on', () => {
  const ports = decodePorts({ portStates: 'o'.repeat(14), portDetails: '[]' });

  expect(listPortsInState(ports, 'open')).toEqual([
    22, 23, 53, 80, 139, 443, 445, 554, 1883, 3389, 5000, 8080, 8443, 9100,
  ]);
});
