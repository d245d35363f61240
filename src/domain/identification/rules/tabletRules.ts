import type { Rule } from './rule';

export const TABLET_RULES: Rule[] = [
  { field: 'product', pattern: /(\b|s)ipad(\b|\d|air|mini|pro)/, maker: 'Apple' },
  { field: 'product', pattern: /\b(galaxy ?tab|tab [as]\d|sm [ptx]\d{3})/, maker: 'Samsung' },
  { field: 'product', pattern: /\bpixel tablet\b/, maker: 'Google' },
  { field: 'product', pattern: /\b(kindle|fire (hd|tablet))\b/, maker: 'Amazon' },
  { field: 'product', pattern: /\blenovo (tab|tb)\b/, maker: 'Lenovo' },
  { field: 'product', pattern: /\b(mate|media|(redmi|xiaomi|oneplus|realme) )pad\b/ },
];
