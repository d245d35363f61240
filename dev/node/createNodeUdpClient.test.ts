import { createSocket } from 'node:dgram';
import { EventEmitter, once } from 'node:events';

import { createNodeUdpClient } from './createNodeUdpClient';

const LOOPBACK_IP = '127.0.0.1';
const OVERSIZED_PAYLOAD = Buffer.alloc(70_000);

const events = new EventEmitter();
let echoServer;
let socket;

beforeEach(async () => {
  echoServer = createSocket('udp4', (payload, { port, address }) =>
    echoServer.send(payload, port, address),
  );
  await once(echoServer.bind(0, LOOPBACK_IP), 'listening');
  socket = await createNodeUdpClient(LOOPBACK_IP).openSocket((datagram) =>
    events.emit('datagram', datagram),
  );
});

afterEach(async () => {
  await socket.close();
  echoServer.close();
});

function buildDatagram(payload = Buffer.from('query')) {
  return { ip: LOOPBACK_IP, port: echoServer.address().port, payload };
}

it("reports a reply with its sender's address and port", async () => {
  socket.send(buildDatagram());

  expect(await once(events, 'datagram')).toEqual([buildDatagram()]);
});

it('stays open after a send error', async () => {
  socket.send(buildDatagram(OVERSIZED_PAYLOAD));

  socket.send(buildDatagram());

  expect(await once(events, 'datagram')).toEqual([buildDatagram()]);
});

it('drops a datagram that is sent after close', async () => {
  await socket.close();

  expect(() => socket.send(buildDatagram())).not.toThrow();
});
