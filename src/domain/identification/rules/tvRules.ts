import { type Rule, WEIGHT } from './rule';

export const TV_RULES: Rule[] = [
  { field: 'product', pattern: /\bapple ?tv/, maker: 'Apple' },
  // Apple TV logic boards.
  { field: 'model', pattern: /^j(33i?|42d|105a|255|305)ap$/, maker: 'Apple' },
  {
    field: 'product',
    pattern: /\b(chromecast(?! audio| built)|google tv streamer)/,
    maker: 'Google',
  },
  { field: 'product', pattern: /\bfire ?(tv|stick)/, maker: 'Amazon' },
  { field: 'model', pattern: /^aft[a-z0-9]{1,8}$/, maker: 'Amazon' },
  { field: 'product', pattern: /\broku(\b|ultra|express|premiere|streaming)/, maker: 'Roku' },
  { field: 'product', pattern: /\bbravia\b|^(kdl?|xbr|xr) \d{2}[a-z]/, maker: 'Sony' },
  { field: 'product', pattern: /\b(lg ?)?webos ?tv|\boled\d{2}[a-z]/, maker: 'LG' },
  { field: 'model', pattern: /^(u[aen]|q[aen]|g[qu])\d{2}[a-z]{1,2}\d/, maker: 'Samsung' },
  { field: 'name', pattern: /\bsamsung (\w+ series|the frame)\b|^tv samsung\b/, maker: 'Samsung' },
  { field: 'name', pattern: /^tizen\b/, weight: WEIGHT.weak, maker: 'Samsung' },
  {
    field: 'model',
    pattern: /^[demvp]\d{2,3}[a-z]?\d? [d-m]\d{1,2}$/,
    weight: WEIGHT.strong,
    maker: 'Vizio',
  },
  { field: 'model', pattern: /^tpm\d{3}e$/, maker: 'Philips' },
  { field: 'product', pattern: /\b(nvidia shield|shield android tv)\b/, maker: 'NVIDIA' },
  { field: 'product', pattern: /\bmi ?(box|tv)/, maker: 'Xiaomi' },
  { field: 'product', pattern: /\b((android|google|smart) ?tv|viera|tivo|libreelec|osmc)\b/ },
  { field: 'model', pattern: /\b(d?tv|television|set top box)\b(?! speaker)/ },
  // HomeKit: 24 Apple TV, 31 television, 35 set-top box, 36 streaming stick.
  { field: 'category', pattern: /^(24|31|35|36)$/ },
  { field: 'category', pattern: /^(remotecontrolreceiver|tvdevice)$/, weight: WEIGHT.strong },
  { field: 'service', pattern: /^androidtvremote2? tcp$/, weight: WEIGHT.decisive },
  { field: 'service', pattern: /^amzn wplay tcp$/, maker: 'Amazon' },
  // Speakers use Cast too.
  { field: 'service', pattern: /^googlecast tcp$/, weight: WEIGHT.supporting },
  { field: 'maker', pattern: /^(roku|directv|tivo)\b/ },
  { field: 'maker', pattern: /^(vizio|hisense|vestel|tp vision)\b/, weight: WEIGHT.weak },
];
