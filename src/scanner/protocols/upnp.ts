import { decodeXML } from 'entities';
import { attempt } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';

import { createClues } from '@/scanner/clues';
import type { Clue } from '@/types/clue';

import { parseHttpResponse } from './httpMessage';

const MAX_DEVICE_DEPTH = 4;
const DTD_DECLARATION = /<!(DOCTYPE|ENTITY)/i;
const ROOT_END_TAG = /<\/(\w+:)?root\s*>/i;
const TYPE_URN = /:(?:device|service):([^:]+)/i;

const xmlParser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  transformTagName: (tagName) => tagName.toLowerCase(),
});

function listChildren(element: unknown, tagName: string): unknown[] {
  if (typeof element !== 'object' || element === null) return [];
  return [(element as Record<string, unknown>)[tagName] ?? []].flat();
}

function getChildText(element: unknown, tagName: string): string | null {
  const [child] = listChildren(element, tagName);
  return typeof child === 'string' ? decodeXML(child) : null;
}

/** Converts `urn:schemas-upnp-org:device:MediaServer:1` to `MediaServer`. */
function getTypeName(element: unknown, tagName: string): string | undefined {
  return TYPE_URN.exec(getChildText(element, tagName) ?? '')?.[1];
}

/** Returns the items of a device's `deviceList` or `serviceList`. */
function listItems(device: unknown, tagName: 'device' | 'service'): unknown[] {
  return listChildren(device, `${tagName}list`).flatMap((list) => listChildren(list, tagName));
}

function flattenDeviceTree(device: unknown, depth = 1): unknown[] {
  const embeddedDevices = depth < MAX_DEVICE_DEPTH ? listItems(device, 'device') : [];
  return [device, ...embeddedDevices.flatMap((child) => flattenDeviceTree(child, depth + 1))];
}

export function isDescriptionComplete(received: Uint8Array): boolean {
  const response = parseHttpResponse(received);
  return response !== null && (response.isComplete || ROOT_END_TAG.test(response.body));
}

/** Parses the HTTP response to a description request. Truncated XML or a DTD gives no clues. */
export function parseDescriptionResponse(received: Uint8Array): Clue[] {
  const response = parseHttpResponse(received);
  const xml = response?.statusCode === 200 ? response.body : '';
  if (!ROOT_END_TAG.test(xml) || DTD_DECLARATION.test(xml)) return [];

  const [, document] = attempt((): unknown => xmlParser.parse(xml));
  const [rootDevice] = listChildren(document, 'root').flatMap((root) =>
    listChildren(root, 'device'),
  );
  const devices = flattenDeviceTree(rootDevice);
  const services = devices.flatMap((device) => listItems(device, 'service'));

  return createClues('upnp', {
    // Embedded devices have generic names and models, such as "WANDevice".
    friendlyName: getChildText(rootDevice, 'friendlyname'),
    manufacturer: getChildText(rootDevice, 'manufacturer'),
    model: getChildText(rootDevice, 'modelname'),
    stableId: devices.map((device) => getChildText(device, 'udn')),
    category: devices.map((device) => getTypeName(device, 'devicetype')),
    service: services.map((service) => getTypeName(service, 'servicetype')),
  });
}
