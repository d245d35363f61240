export type ClueSource =
  'mdns' | 'upnp' | 'netbios' | 'reverseDns' | 'http' | 'ssh' | 'telnet' | 'rtsp' | 'oui';

export type ClueKind =
  /** The name set on the device: Cast `fn`, UPnP `friendlyName` or a Bonjour instance name. */
  | 'friendlyName'
  /** A hostname in its reported letter case, without the local domain suffix. */
  | 'hostname'
  | 'model'
  | 'manufacturer'
  /** A lowercase identifier that survives an address change. */
  | 'stableId'
  /** A valid unicast MAC address in the form `aa:bb:cc:dd:ee:ff`. */
  | 'macAddress'
  /** The registrant of the MAC address prefix. */
  | 'vendor'
  /** An advertised mDNS service type (`_ipp._tcp`) or UPnP service type (`WANIPConnection`). */
  | 'service'
  /** A UPnP device type (`MediaServer`) or a HomeKit `ci` value (`17`). */
  | 'category'
  /** An HTTP, RTSP or SSDP `Server` header, an SSH version string or a telnet banner. */
  | 'software'
  | 'pageTitle'
  | 'realm'
  | 'workgroup';

/** One sanitized value that a host reported, or that was looked up for it. */
export interface Clue {
  source: ClueSource;
  /** The mDNS service type that carried the value, such as `_googlecast._tcp`; otherwise null. */
  serviceType: string | null;
  kind: ClueKind;
  value: string;
}
