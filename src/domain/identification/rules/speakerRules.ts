import { type Rule, WEIGHT } from './rule';

export const SPEAKER_RULES: Rule[] = [
  { field: 'product', pattern: /\b(homepod|audioaccessory)/, maker: 'Apple' },
  // HomePod logic boards.
  { field: 'model', pattern: /^b(238a?|520|620)ap$/, maker: 'Apple' },
  { field: 'product', pattern: /\b(google home|nest (mini|audio|hub))\b/, maker: 'Google' },
  { field: 'product', pattern: /\bchromecast audio\b/, maker: 'Google' },
  {
    field: 'product',
    pattern: /\b(amazon echo|echo (dot|show|studio|pop|spot))\b/,
    maker: 'Amazon',
  },
  { field: 'product', pattern: /\b(sonos(zp)?|symfonisk)\b/, maker: 'Sonos' },
  { field: 'product', pattern: /\bsoundtouch\b|^bose \w/, maker: 'Bose' },
  { field: 'product', pattern: /\bbeo(play|sound|lab)/, maker: 'Bang & Olufsen' },
  { field: 'product', pattern: /\bmusiccast\b|\brx [av]\d/, maker: 'Yamaha' },
  { field: 'product', pattern: /\b(heos|wiim|volumio|squeezebox|jbl)\b/ },
  // Denon, Pioneer and Onkyo receivers.
  { field: 'product', pattern: /\b(avr [sx]?|vsx (lx)?|tx (nr|rz))\d{2}/ },
  {
    field: 'model',
    pattern: /\b(speaker|sound ?(bar|base)|av receiver|smart (clock|display))\b|^hw [a-z]{1,2}\d/,
  },
  // HomeKit: 25 HomePod, 26 speaker, 34 audio receiver.
  { field: 'category', pattern: /^(zoneplayer|act denon|25|26|34)$/ },
  { field: 'service', pattern: /^sonos tcp$/, weight: WEIGHT.decisive, maker: 'Sonos' },
  {
    field: 'brand',
    pattern: /^(sonos|bose|denon|marantz|onkyo|yamaha|harman|marshall|devialet)\b/,
  },
];
