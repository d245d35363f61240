import { type Rule, WEIGHT } from './rule';

export const CAMERA_RULES: Rule[] = [
  { field: 'product', pattern: /\b(hikvision|ds 2[cd][de]\d)/, maker: 'Hikvision' },
  { field: 'product', pattern: /\b(reolink|rlc \d{3})/, maker: 'Reolink' },
  { field: 'product', pattern: /\baxis ([mpq]\d{4}|[0-9a-f]{12})/, maker: 'Axis' },
  { field: 'product', pattern: /\btapo ?(c\d{3}|cam)/, maker: 'TP-Link' },
  { field: 'product', pattern: /\bdcs \d{3}/, maker: 'D-Link' },
  { field: 'product', pattern: /\bblink ?(mini|sync)/, maker: 'Blink' },
  { field: 'product', pattern: /\bwyze ?cam/, maker: 'Wyze' },
  { field: 'product', pattern: /\bnest (cam|doorbell|hello)/, maker: 'Google' },
  { field: 'product', pattern: /\bring ?(doorbell|stick ?up|spotlight|floodlight)/, maker: 'Ring' },
  { field: 'product', pattern: /\b(dahua|amcrest|foscam|ezviz|doorbird|eufycam|uvc g\d)/ },
  { field: 'product', pattern: /\b(ip|network) ?camera\b|\bnetwork video recorder\b/ },
  { field: 'banner', pattern: /\b(hii?pcam|dnvrs webs|app webs|netsurveillance)\b/ },
  { field: 'banner', pattern: /\b(camera|ipcam|webcam|nvr|dvr)\b/, weight: WEIGHT.weak },
  // HomeKit: 17 IP camera, 18 video doorbell.
  { field: 'category', pattern: /^(digitalsecuritycamera|17|18)$/ },
  { field: 'service', pattern: /^axis video tcp$/, weight: WEIGHT.decisive },
  { field: 'brand', pattern: /^(hikvision|dahua|reolink|amcrest|foscam|ezviz|arlo)\b|^axis$/ },
];
