import { type Rule, WEIGHT } from './rule';

export const SMART_HOME_RULES: Rule[] = [
  { field: 'product', pattern: /\b(philips hue|hue bridge|bsb00\d)\b/, maker: 'Philips Hue' },
  { field: 'product', pattern: /\b(tradfri|dirigera)\b/, maker: 'IKEA' },
  // "Shelly" alone is a first name.
  {
    field: 'product',
    pattern: /^shelly ?(\d|plus|pro|plug|dimmer|switch|em\b|ht\b)/,
    maker: 'Shelly',
  },
  {
    field: 'product',
    pattern: /^(hs[123]\d\d|k[lp][1-4]\d\d|p1[01][05]|l5[13]0)\b/,
    maker: 'TP-Link',
  },
  { field: 'product', pattern: /\bwemo\b/, maker: 'Belkin' },
  { field: 'product', pattern: /\bnest (thermostat|protect)\b/, maker: 'Google' },
  { field: 'product', pattern: /\b(irobot|roomba)\b/, maker: 'iRobot' },
  { field: 'product', pattern: /\bharmony ?hub\b/, maker: 'Logitech' },
  { field: 'product', pattern: /\b(lifx|nanoleaf|yeelight|yeelink|wled|govee|wiz [0-9a-f]{6})\b/ },
  { field: 'product', pattern: /\b(tasmota|esphome|sonoff|tuya|meross|aqara|switchbot|lutron)\b/ },
  { field: 'product', pattern: /\b(broadlink|twinkly|somfy|nuki bridge|simplisafe|ismartgate)\b/ },
  { field: 'product', pattern: /\b(ecobee\d?|tado|sensibo|rachio|rainmachine|roborock|awair)\b/ },
  { field: 'product', pattern: /\b(home ?assistant|homebridge|openhab|hubitat|smartthings)\b/ },
  { field: 'name', pattern: /^(espressif|esp ?(32|8266)|esp [0-9a-f]{6}$)/, maker: 'Espressif' },
  // HomeKit accessories: lights, locks, outlets, sensors, climate and irrigation.
  { field: 'category', pattern: /^([3-9]|1[0-69]|2[0-389]|30|32)$/ },
  // HomeKit: 1 other, 2 bridge. Bridge software also runs on computers and storage.
  { field: 'category', pattern: /^[12]$/, weight: WEIGHT.strong },
  { field: 'service', pattern: /^hue tcp$/, weight: WEIGHT.decisive, maker: 'Philips Hue' },
  { field: 'service', pattern: /^(esphomelib|wled|home assistant) tcp$/, weight: WEIGHT.decisive },
  { field: 'service', pattern: /^(shelly|nanoleafapi|lutron|miio|elg|ecobee) (tcp|udp)$/ },
  {
    field: 'maker',
    pattern: /^(espressif|tuya|shelly|signify|philips hue|ecobee|lutron|irobot|wiz)\b/,
  },
];
