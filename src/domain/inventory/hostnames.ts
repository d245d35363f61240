const PLACEHOLDER_NAME = /^(unknown|\(?none\)?|\(?null\)?|[\s*?._-]*)$/i;
const EMBEDDED_ADDRESS = /(^|\D)\d{1,3}([._-]\d{1,3}){3}($|\.)/;
const ADDRESS_ONLY = /^\d{1,3}(\.\d{1,3}){3}$/;
const NUMERIC_SUFFIX = /[-_ ]?\(?\d+\)?$/;
const HEX_IDENTIFIER = /[0-9a-f]{12}|([0-9a-f]{2}[:-]){5}[0-9a-f]{2}|^(?=.*\d)[0-9a-f]{8,}$/i;

/** Words of factory default names and of product lines. */
const FACTORY_WORDS = new Set(
  `iphone ipad ipod watch mac macbook macbookair macbookpro imac apple appletv homepod
  android google pixel chromecast chromebook nest samsung galaxy sm oneplus redmi xiaomi poco
  huawei honor oppo realme vivo moto motorola nokia xperia surface thinkpad
  amazon echo kindle fire firetv roku sonos bravia lgwebostv lgsmarttv shield philips
  xbox xboxone playstation ps nintendo steamdeck
  espressif esp arduino tasmota wled lwip wlan eth hs kp tapo
  localhost linux ubuntu debian fedora archlinux kali raspberrypi octopi homeassistant
  diskstation synologynas truenas
  router gateway modem fritz fritzbox openwrt dsldevice livebox speedport unifi
  dhcp host client device unknown`.split(/\s+/),
);

/** Words that follow a product line in a model name. */
const VARIANT_WORDS = new Set(
  `pro max mini air plus ultra lite xl xr xs se fe note tab fold flip edge nord studio
  home hub audio dot show tv stick box one series switch hue`.split(/\s+/),
);
const MODEL_NUMBER = /^([a-z]|[a-z]?\d{1,4}[a-z]{0,2})$/;

function splitWords(name: string): string[] {
  return name
    .toLowerCase()
    .split(/[\s_.,!()-]+/)
    .filter(Boolean);
}

/** Returns the form in which hostnames are compared: lowercase and without a domain. */
export function normalizeHostname(hostname: string): string {
  return hostname.trim().toLowerCase().replace(/\..*/, '');
}

/** Removes the counter that mDNS appends after a name collision: `nas-2`, `nas (2)`. */
export function removeNumericSuffix(name: string): string {
  return name.replace(NUMERIC_SUFFIX, '');
}

export function isPlaceholderName(name: string): boolean {
  return PLACEHOLDER_NAME.test(name.trim()) || ADDRESS_ONLY.test(name.trim());
}

/** A hostname derived from the address, such as `ip-192-0-2-30`, passes to its next holder. */
export function isPlaceholderHostname(hostname: string): boolean {
  return isPlaceholderName(normalizeHostname(hostname)) || EMBEDDED_ADDRESS.test(hostname);
}

/** True for a name that is, or is built around, a UUID or a long hexadecimal number. */
export function isHexName(name: string): boolean {
  return HEX_IDENTIFIER.test(name);
}

/** True for a factory default or a bare model name. `models` are those that the host reports. */
export function isGenericName(name: string, models: string[]): boolean {
  const words = splitWords(name);
  if (models.some((model) => splitWords(model).join('') === words.join(''))) return true;

  const isFactoryWord = (word: string) => FACTORY_WORDS.has(word.replace(/\d{1,4}[a-z]?$/, ''));
  return (
    words.slice(0, 1).every(isFactoryWord) &&
    words.every((word) => isFactoryWord(word) || VARIANT_WORDS.has(word) || MODEL_NUMBER.test(word))
  );
}
