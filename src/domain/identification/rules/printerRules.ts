import { type Rule, WEIGHT } from './rule';

export const PRINTER_RULES: Rule[] = [
  {
    field: 'product',
    pattern: /\b((laser|office|desk|design)jet|photosmart|smart tank)/,
    maker: 'HP',
  },
  // ENVY is also a line of laptops.
  { field: 'product', pattern: /\benvy (photo|inspire|pro|\d{4})/, maker: 'HP' },
  { field: 'product', pattern: /\b(mfc|dcp|hl) [jlt]?\d{3}/, maker: 'Brother' },
  {
    field: 'product',
    pattern: /\b(pixma|maxify|selphy|sensys|image(class|runner))/,
    maker: 'Canon',
  },
  { field: 'product', pattern: /\bcanon (m[fgx]|t[rs]|gx?|ip|lbp)\d/, maker: 'Canon' },
  { field: 'product', pattern: /\becotank\b|\bepson (et|wf|xp|l) ?\d/, maker: 'Epson' },
  { field: 'product', pattern: /\b(ecosys|taskalfa|bizhub|workcentre|versalink|lexmark)\b/ },
  // Default hostnames: a prefix, then the MAC address or its last three octets.
  { field: 'name', pattern: /^(hp|npi)([0-9a-f]{6}|[0-9a-f]{12})$/, maker: 'HP' },
  { field: 'name', pattern: /^br[nw][0-9a-f]{12}$/, maker: 'Brother' },
  { field: 'name', pattern: /^epson[0-9a-f]{6}$/, maker: 'Epson' },
  {
    field: 'banner',
    pattern: /^(hp (http server|chai)|ews nic|epson linux|canon http server|debut \d)/,
  },
  { field: 'banner', pattern: /\b(printer|print server)\b/, weight: WEIGHT.weak },
  { field: 'category', pattern: /^printer$/ },
  { field: 'service', pattern: /^(ipps?|pdl datastream|printer) tcp$/, weight: WEIGHT.decisive },
  {
    field: 'brand',
    pattern: /^(brother|epson|lexmark|kyocera|xerox|ricoh)\b/,
    weight: WEIGHT.weak,
  },
];
