import { buildClue } from '@dev/fakes/buildHost';

import { identifyDevice } from '../identifyDevice';
import { buildInput } from '../testing/buildInput';

function identifyType(kind, value) {
  return identifyDevice(buildInput([buildClue('mdns', kind, value)])).deviceType;
}

function listCases(valuesByType) {
  return Object.entries(valuesByType).flatMap(([type, values]) =>
    values.map((value) => [value, type]),
  );
}

it.each(
  listCases({
    router: ['fritz.repeater', 'Deco-X20', 'RT-AX88U-1A2B', 'U6-Lite', 'OpenWrt'],
    phone: ['Pixel-7', 'pixel8a', 'Guests-iPhone-2', 'Galaxy-S23', 'android-9f3c2a7be1d04c55'],
    tablet: ['Kitchen-iPad', 'KidsiPad', 'Galaxy-Tab-S8', 'Pixel-Tablet', 'Redmi-Pad-SE'],
    computer: ['DESKTOP-7QK2M4P', 'LAPTOP-4TV9CAM1', 'Work-MBP', 'study_laptop', 'GamingPC'],
    tv: ['LivingRoomTV', 'LGwebOSTV', 'RokuUltra', '[TV] Samsung 7 Series (55)'],
    speaker: ['SonosZP', 'Google-Nest-Mini', 'Chromecast-Audio'],
    printer: ['HP00001E', 'BRW0080927AFBCE', 'EPSON1A2B3C', 'printer-1'],
    camera: ['garage-cam', 'ipcam2', 'axis-accc8e123456'],
    storage: ['diskstation', 'HomeNAS', 'nas2', 'WDMyCloud'],
    console: ['XBOXONE', 'PS5-8D41C2', 'game-console'],
    smartHome: ['ESP_7E1934', 'shellyplug-s-7C87CE', 'homeassistant', 'HS110'],
  }),
)('identifies the name %s as %s', (name, expectedType) => {
  expect(identifyType('hostname', name)).toBe(expectedType);
});

it.each([
  'jonas',
  'camilla',
  'Camé',
  'nasa',
  'cctv',
  'ipaddress',
  'sipphone',
  'shelly',
  'primacy',
  'HP-ENVY-x360',
  'galaxy',
  'pixelbox',
  'ups5',
  'old-switch',
  'TV room',
  'constructor',
  '4f1c2d3e-5a6b-7c8d-9e0f-1a2b3c4d5e6f',
])('draws no type from the name %s', (name) => {
  expect(identifyType('hostname', name)).toBe('unknown');
});

it.each([
  ['Office TV laptop', 'computer'],
  ['TV lamp', 'smartHome'],
  ['printer-cam', 'camera'],
  ['desktop-printer', 'printer'],
])('takes the last noun of %s as its type, %s', (name, expectedType) => {
  expect(identifyType('friendlyName', name)).toBe(expectedType);
});

it.each(
  listCases({
    router: ['FRITZ!Box 7590', 'RT2600ac', 'DIR-850L', 'AirPort10,115'],
    phone: ['iPhone15,2', 'D63AP', 'SM-S918B'],
    tablet: ['iPad13,1', 'SM-X700'],
    computer: ['Mac14,2', 'MacBookPro18,3', 'iMac21,1'],
    tv: [
      'Chromecast',
      'AppleTV11,1',
      'J305AP',
      'AFTMM',
      'QN65Q80TAFXZA',
      'BRAVIA 4K VH2',
      'V705-H3',
    ],
    speaker: [
      'Google Home Mini',
      'Chromecast Audio',
      'AudioAccessory5,1',
      'Pioneer VSX-831',
      'Bose TV Speaker',
    ],
    printer: ['Brother MFC-L2710DW series', 'Canon TS5300 series', 'EPSON ET-2720 Series'],
    camera: ['DS-2CD2143G0-I', 'AXIS M1065-LW', 'RLC-810A'],
    storage: ['DS220+', 'TS-453D'],
    console: ['Xbox One'],
    smartHome: ['BSB002', 'Philips hue bridge 2015', 'LIFX A19', 'ecobee3 lite'],
  }),
)('identifies the model %s as %s', (model, expectedType) => {
  expect(identifyType('model', model)).toBe(expectedType);
});

it.each(
  listCases({
    router: ['InternetGatewayDevice', '33'],
    tv: ['31'],
    speaker: ['ZonePlayer', '34'],
    camera: ['17', '18'],
    smartHome: ['2', '5', '7', '10', '28'],
    unknown: ['MediaServer', 'MediaRenderer', 'Basic', '170'],
  }),
)('identifies the category %s as %s', (category, expectedType) => {
  expect(identifyType('category', category)).toBe(expectedType);
});

it.each(
  listCases({
    tv: ['_androidtvremote2._tcp', '_amzn-wplay._tcp'],
    smartHome: ['_esphomelib._tcp', '_hue._tcp'],
    unknown: ['_googlecast._tcp', '_airplay._tcp', '_smb._tcp', '_workstation._tcp'],
  }),
)('identifies the service %s alone as %s', (service, expectedType) => {
  expect(identifyType('service', service)).toBe(expectedType);
});

it.each(
  listCases({
    router: ['Linksys Smart Wi-Fi', 'AsusWRT/3.0.0.4 UPnP/1.1 MiniUPnPd/1.9', 'ADSL Modem'],
    printer: ['HP-ChaiSOE/1.0', 'Xerox Color 570'],
    camera: ['HiIpcam/V100R003 VodServer/1.0.0'],
    unknown: ['nginx', 'lighttpd/1.4.69', 'SSH-2.0-OpenSSH_9.2p1 Debian-2', 'SSH-2.0-dropbear'],
  }),
)('identifies the banner %s as %s', (banner, expectedType) => {
  expect(identifyType('software', banner)).toBe(expectedType);
});
