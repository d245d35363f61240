import { type Rule, WEIGHT } from './rule';

export const COMPUTER_RULES: Rule[] = [
  {
    field: 'product',
    pattern: /macbook|\b(imac(pro)?|mac ?(mini|pro|studio))\d*\b/,
    maker: 'Apple',
  },
  { field: 'model', pattern: /^mac\d+ \d+$/, maker: 'Apple' },
  { field: 'name', pattern: /\bmbp\d*\b|^mac$/, maker: 'Apple' },
  { field: 'product', pattern: /\b(think(pad|book|centre)|ideapad)/, maker: 'Lenovo' },
  { field: 'product', pattern: /\b(optiplex|inspiron|latitude e?\d|xps ?1\d)/, maker: 'Dell' },
  { field: 'product', pattern: /\b(elitebook|elitedesk|probook|zbook|hp pavilion)/, maker: 'HP' },
  { field: 'product', pattern: /\b(zenbook|vivobook)/, maker: 'ASUS' },
  { field: 'product', pattern: /\bsurface ?(pro|laptop|book|go)/, maker: 'Microsoft' },
  { field: 'product', pattern: /\b(chrome|pixel|mate|galaxy ?)book/ },
  // The names that Windows generates during setup.
  {
    field: 'name',
    pattern: /^((desktop|laptop) (?!printer|speaker)[0-9a-z]{7,8}|win [0-9a-z]{11})$/,
  },
  { field: 'model', pattern: /^windows media player/, weight: WEIGHT.strong },
  { field: 'banner', pattern: /\b(microsoft iis|openssh for windows)\b/ },
  { field: 'name', pattern: /\braspberry ?pi/, weight: WEIGHT.weak, maker: 'Raspberry Pi' },
  { field: 'maker', pattern: /^(dell|intel|raspberry pi)\b/, weight: WEIGHT.supporting },
  { field: 'service', pattern: /^(workstation|rfb) tcp$/, weight: WEIGHT.supporting },
  { field: 'banner', pattern: /\b(ubuntu|debian|raspbian)\b/, weight: WEIGHT.supporting },
];
