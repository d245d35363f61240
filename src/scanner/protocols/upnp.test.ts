import { assertToleratesCorruption, formatClues } from '@/scanner/testing/clueAssertions';
import { buildHttpResponse, GATEWAY_DESCRIPTION } from '@/scanner/testing/packets';

import { parseDescriptionResponse } from './upnp';

const RESPONSE = buildHttpResponse({ body: GATEWAY_DESCRIPTION });

it('reads the root device, and the types and identifiers of embedded devices', () => {
  expect(formatClues(parseDescriptionResponse(RESPONSE))).toEqual([
    'friendlyName=Café & Bar',
    'manufacturer=TP-Link',
    'model=0750',
    'stableId=aaaa1111-2222',
    'stableId=aaaa1111-3333',
    'category=InternetGatewayDevice',
    'category=WANDevice',
    'service=WANIPConnection',
  ]);
});

it('accepts a byte order mark, namespace prefixes and CDATA', () => {
  const body =
    '\ufeff<u:root xmlns:u="urn:x"><u:device><u:FriendlyName><![CDATA[TV <1>]]></u:FriendlyName></u:device></u:root>';

  const clues = parseDescriptionResponse(buildHttpResponse({ body }));

  expect(formatClues(clues)).toEqual(['friendlyName=TV <1>']);
});

it('decodes a description that declares ISO-8859-1', () => {
  const xml =
    '<?xml version="1.0" encoding="ISO-8859-1"?><root><device><friendlyName>Küche</friendlyName></device></root>';
  const response = Buffer.concat([buildHttpResponse({}), Buffer.from(xml, 'latin1')]);

  expect(formatClues(parseDescriptionResponse(response))).toEqual(['friendlyName=Küche']);
});

it.each([
  ['a DTD', { body: GATEWAY_DESCRIPTION.replace('<root', '<!DOCTYPE root []><root') }],
  ['truncated XML', { body: GATEWAY_DESCRIPTION.slice(0, -40) }],
  ['a redirect', { status: 'HTTP/1.1 302 Found', body: GATEWAY_DESCRIPTION }],
  ['extreme nesting', { body: `<root>${'<device><deviceList>'.repeat(10_000)}</root>` }],
])('rejects %s', (_description, response) => {
  expect(parseDescriptionResponse(buildHttpResponse(response))).toEqual([]);
});

it('tolerates corrupt responses', () => {
  assertToleratesCorruption(RESPONSE, parseDescriptionResponse);
});
