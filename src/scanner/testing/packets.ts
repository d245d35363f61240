import { encode } from 'dns-packet';

export const CAST_SERVICE = {
  instanceName: 'Chromecast-4f1c2d3e',
  serviceType: '_googlecast._tcp',
  port: 8009,
  txt: { id: '4F1C2D3E5A6B7C8D', md: 'Chromecast', fn: 'Living Room TV' },
};

export function buildDnsResponse(answers, questions = []) {
  return encode({ type: 'response', questions, answers });
}

/** The records that an mDNS responder holds for one host. */
export function buildMdnsRecords(ip, hostname, services = []) {
  const target = `${hostname}.local`;
  const serviceRecords = services.flatMap(({ instanceName, serviceType, port, txt }) => {
    const name = `${instanceName}.${serviceType}.local`;
    return [
      { type: 'PTR', name: '_services._dns-sd._udp.local', data: `${serviceType}.local` },
      { type: 'PTR', name: `${serviceType}.local`, data: name },
      { type: 'SRV', name, data: { target, port } },
      { type: 'TXT', name, data: Object.entries(txt).map((entry) => entry.join('=')) },
    ];
  });
  return [{ type: 'A', name: target, data: ip }, buildPtrRecord(ip, target), ...serviceRecords];
}

export function buildPtrRecord(ip, hostname) {
  return { type: 'PTR', name: `${ip.split('.').reverse().join('.')}.in-addr.arpa`, data: hostname };
}

export function buildNodeStatus(hostname, macHex = '001b21000078') {
  const buildEntry = (name, flags) => Buffer.from(`${name.padEnd(15)}\x00${flags}\x00`, 'latin1');
  return Buffer.concat([
    Buffer.from('000184000000000100000000', 'hex'),
    Buffer.from(`\x20CK${'A'.repeat(30)}\x00`),
    Buffer.from('0021000100000000005302', 'hex'),
    buildEntry('WORKGROUP', '\x84'),
    buildEntry(hostname, '\x04'),
    Buffer.from(macHex, 'hex'),
    Buffer.alloc(40),
  ]);
}

export function buildHttpResponse({ status = 'HTTP/1.1 200 OK', headers = [], body = '' }) {
  return Buffer.from([status, ...headers, '', body].join('\r\n'));
}

export function buildSearchResponse(location) {
  return buildHttpResponse({
    headers: [
      `LOCATION: ${location}`,
      'SERVER: Linux UPnP/1.1 MiniUPnPd/2.3',
      'USN: uuid:AAAA1111-2222::upnp:rootdevice',
    ],
  });
}

export const GATEWAY_DESCRIPTION = `<?xml version="1.0"?>
<root xmlns="urn:schemas-upnp-org:device-1-0"><device>
  <deviceType>urn:schemas-upnp-org:device:InternetGatewayDevice:1</deviceType>
  <friendlyName>Caf&#233; &amp; Bar</friendlyName>
  <manufacturer>TP-Link</manufacturer><modelName>0750</modelName>
  <serialNumber>12345678</serialNumber><UDN>uuid:AAAA1111-2222</UDN>
  <deviceList><device>
    <deviceType>urn:schemas-upnp-org:device:WANDevice:1</deviceType>
    <friendlyName>WANDevice</friendlyName><UDN>uuid:AAAA1111-3333</UDN>
    <serviceList><service>
      <serviceType>urn:schemas-upnp-org:service:WANIPConnection:1</serviceType>
    </service></serviceList>
  </device></deviceList>
</device></root>`;
