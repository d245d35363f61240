import { type Rule, WEIGHT } from './rule';

export const STORAGE_RULES: Rule[] = [
  { field: 'product', pattern: /\b(disk|rack)station|\bsynology(?! ?router)/, maker: 'Synology' },
  { field: 'product', pattern: /^[dr]s\d{3,4}(j|play|plus|slim|xs|rp)?$/, maker: 'Synology' },
  { field: 'product', pattern: /\bqnap/, maker: 'QNAP' },
  { field: 'model', pattern: /^tv?s h?\d{3,4}/, maker: 'QNAP' },
  { field: 'name', pattern: /^nas[0-9a-f]{6}$/, maker: 'QNAP' },
  { field: 'product', pattern: /\b(wd)?my ?cloud/, maker: 'Western Digital' },
  { field: 'product', pattern: /\breadynas\b/, maker: 'Netgear' },
  { field: 'product', pattern: /\b(link|tera)station\b/, maker: 'Buffalo' },
  { field: 'product', pattern: /\b(truenas|freenas|unraid|openmediavault|asustor|terramaster)\b/ },
  // File servers announce these to get a server icon in Finder.
  { field: 'model', pattern: /^(xserve|rackmac|timecapsule)/, weight: WEIGHT.weak },
  { field: 'service', pattern: /^(adisk|nfs) tcp$/, weight: WEIGHT.weak },
  { field: 'maker', pattern: /^(synology|qnap|asustor|terramaster|western digital)\b/ },
];
