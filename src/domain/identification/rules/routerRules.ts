import { type Rule, WEIGHT } from './rule';

export const ROUTER_RULES: Rule[] = [
  { field: 'product', pattern: /\bfritz ?(box|repeater|wlan|powerline)/, maker: 'AVM' },
  {
    field: 'product',
    pattern: /\b(archer ?(ax?e?|be|c|mr|vr)|tl w[adr]+|td w?)\d/,
    maker: 'TP-Link',
  },
  { field: 'product', pattern: /\bdeco ?(be|xe?|[emps])\d|^re\d{3}x?$/, maker: 'TP-Link' },
  { field: 'product', pattern: /\b(orbi|nighthawk|rb[krs]\d{2,3}|rax\d{2,3})\b/, maker: 'Netgear' },
  { field: 'product', pattern: /\b(dir|dsl|dap) x?\d{3}/, maker: 'D-Link' },
  { field: 'product', pattern: /\b(zenwifi|[rg]t (ac|axe?|be|n)\d)/, maker: 'ASUS' },
  { field: 'product', pattern: /\b(google|nest) ?wifi\b/, maker: 'Google' },
  { field: 'product', pattern: /^eero( pro| max| \d|$)/, maker: 'eero' },
  {
    field: 'product',
    pattern: /\b(amplifi|edgerouter|udm|uap|u[67] (lite|lr|pro))\b/,
    maker: 'Ubiquiti',
  },
  { field: 'product', pattern: /\b(mikrotik|routeros|rosssh)\b/, maker: 'MikroTik' },
  { field: 'product', pattern: /\bairport ?(express|extreme|\d+ \d)/, maker: 'Apple' },
  { field: 'product', pattern: /\b(synology ?router|[mr][rt]\d{4}a[cx])\b/, maker: 'Synology' },
  {
    field: 'product',
    pattern: /\b(openwrt|dd wrt|asuswrt|(fresh|upnp )tomato|pfsense|opnsense)\b/,
  },
  { field: 'product', pattern: /\b(speed(port|touch)|livebox|keenetic|echolife|smartax|zxhn)\b/ },
  { field: 'name', pattern: /^linksys\d*$/, maker: 'Linksys' },
  { field: 'model', pattern: /\b(router|access point|range extender)\b/ },
  {
    field: 'banner',
    pattern: /\b(router|modem|access point|range extender|home gateway)\b/,
    weight: WEIGHT.weak,
  },
  // HomeKit: 27 AirPort, 33 router.
  { field: 'category', pattern: /^(internetgatewaydevice|wlanaccesspointdevice|27|33)$/ },
  { field: 'service', pattern: /^wan(ip|ppp)connection$/ },
  { field: 'brand', pattern: /^(avm|eero|linksys|mikrotik|ruckus|zyxel)\b/, weight: WEIGHT.weak },
];
