import { mapKeys } from 'es-toolkit';

import { createClues, type RawClueValues } from '@/scanner/clues';
import type { Clue } from '@/types/clue';
import type { BonjourService } from '@/types/sockets';

/** A Cast service on any other port is a speaker group, which moves between its members. */
const CAST_DEVICE_PORT = 8009;

export type ServiceInstance = Omit<BonjourService, 'addresses'>;

/** The keys of `service.txt` are lowercase. */
type ValueExtractor = (service: ServiceInstance) => RawClueValues;

/** Converts `AABBCCDDEEFF@Kitchen` to `Kitchen`. */
function removeIdPrefix(instanceName: string): string {
  return instanceName.replace(/^[^@]*@/, '');
}

function extractPrinterValues({ instanceName, txt }: ServiceInstance): RawClueValues {
  // CUPS names a shared queue "printer @ computer". It describes the printer and not this host.
  if (instanceName.includes(' @ ')) return { service: null };
  return { model: txt.ty || txt.usb_mdl, manufacturer: txt.usb_mfg, stableId: txt.uuid };
}

function extractSynologyValues({ instanceName, txt }: ServiceInstance): RawClueValues {
  if (txt.vendor?.toLowerCase() !== 'synology') return {};
  return {
    friendlyName: instanceName,
    manufacturer: txt.vendor,
    model: txt.model,
    macAddress: txt.mac_address?.split('|'),
  };
}

/** AirPlay's `deviceid` and HomeKit's `id` have the form of a MAC address but are not one. */
const VALUE_EXTRACTORS: Record<string, ValueExtractor> = {
  '_airplay._tcp': ({ instanceName, txt }) => ({
    friendlyName: instanceName,
    manufacturer: txt.manufacturer,
    model: txt.model,
    stableId: [txt.deviceid, txt.pk],
  }),
  '_amzn-wplay._tcp': ({ txt }) => ({ friendlyName: txt.n }),
  '_androidtvremote2._tcp': ({ instanceName }) => ({ friendlyName: instanceName }),
  '_axis-video._tcp': ({ instanceName, txt }) => ({
    friendlyName: instanceName,
    macAddress: txt.macaddress,
  }),
  '_companion-link._tcp': ({ instanceName, txt }) => ({
    friendlyName: instanceName,
    model: txt.rpmd,
    stableId: txt.rpmrtid,
  }),
  '_device-info._tcp': ({ txt }) => ({ model: txt.model }),
  '_esphomelib._tcp': ({ txt }) => ({ friendlyName: txt.friendly_name, macAddress: txt.mac }),
  '_googlecast._tcp': ({ port, txt }) =>
    port === CAST_DEVICE_PORT ? { friendlyName: txt.fn, model: txt.md, stableId: txt.id } : {},
  '_hap._tcp': ({ txt }) => ({ model: txt.md, category: txt.ci, stableId: txt.id }),
  '_home-assistant._tcp': ({ txt }) => ({ stableId: txt.uuid }),
  '_http._tcp': extractSynologyValues,
  '_hue._tcp': ({ txt }) => ({ model: txt.modelid, stableId: txt.bridgeid }),
  '_ipp._tcp': extractPrinterValues,
  '_ipps._tcp': extractPrinterValues,
  '_pdl-datastream._tcp': extractPrinterValues,
  '_raop._tcp': ({ instanceName, txt }) => ({
    friendlyName: removeIdPrefix(instanceName),
    model: txt.am,
    stableId: txt.pk,
  }),
  '_smb._tcp': ({ instanceName }) => ({ friendlyName: instanceName }),
  '_sonos._tcp': ({ instanceName }) => ({ friendlyName: removeIdPrefix(instanceName) }),
  '_wled._tcp': ({ instanceName, txt }) => ({ friendlyName: instanceName, macAddress: txt.mac }),
  // The instance name is "hostname [MAC address]".
  '_workstation._tcp': ({ instanceName }) => ({
    macAddress: /\[(.{17})\]$/.exec(instanceName)?.[1],
  }),
};

/** Converts a DNS-SD service to clues, for the Bonjour browser and for raw mDNS alike. */
export function extractServiceClues(service: ServiceInstance): Clue[] {
  const serviceType = service.serviceType.toLowerCase();
  const txt = mapKeys(service.txt, (_, key) => key.toLowerCase());
  const values = VALUE_EXTRACTORS[serviceType]?.({ ...service, txt });
  return [
    ...createClues('mdns', { hostname: service.hostname }),
    ...createClues('mdns', { service: serviceType, ...values }, serviceType),
  ];
}
