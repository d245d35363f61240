import type { Rule } from './rule';

export const CONSOLE_RULES: Rule[] = [
  { field: 'product', pattern: /\bxbox/, maker: 'Microsoft' },
  { field: 'product', pattern: /\b(playstation|ps[345]\b)/, maker: 'Sony' },
  { field: 'product', pattern: /\b(nintendo|wii ?u?\b)/, maker: 'Nintendo' },
  { field: 'product', pattern: /\bsteam ?deck\b/, maker: 'Valve' },
  { field: 'product', pattern: /\b(meta|oculus) quest\b/, maker: 'Meta' },
  { field: 'maker', pattern: /^(nintendo|sony (interactive|computer))\b/ },
];
