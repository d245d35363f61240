import { capitalize, dropRightWhile } from 'es-toolkit';

/** Companies whose brand is not their registered name without its legal form. */
const BRANDS: [RegExp, string][] = [
  [/^amazon\b/i, 'Amazon'],
  [/^asus(tek)?\b/i, 'ASUS'],
  [/^avm (audiovisuelles|berlin)/i, 'AVM'],
  [/^axis( communications|$)/i, 'Axis'],
  [/^belkin\b/i, 'Belkin'],
  [/^brother industries/i, 'Brother'],
  [/^cisco systems/i, 'Cisco'],
  [/^d-link\b/i, 'D-Link'],
  [/\bdahua tech/i, 'Dahua'],
  [/\bezviz\b/i, 'EZVIZ'],
  [/\bhikvision\b/i, 'Hikvision'],
  [/^hewlett.packard(?! enterprise)/i, 'HP'],
  [/^hon hai\b/i, 'Foxconn'],
  [/^huawei\b/i, 'Huawei'],
  [/^intel corporat/i, 'Intel'],
  [/^lg ?e(lec|$)/i, 'LG'],
  [/^motorola mobility/i, 'Motorola'],
  [/^nvidia\b/i, 'NVIDIA'],
  [/\boppo mobile/i, 'OPPO'],
  [/^(signify|philips lighting)\b/i, 'Philips Hue'],
  [/^royal philips/i, 'Philips'],
  [/^qnap\b/i, 'QNAP'],
  [/^raspberry pi\b/i, 'Raspberry Pi'],
  [/^reolink\b/i, 'Reolink'],
  [/^routerboard/i, 'MikroTik'],
  [/^samsung electro/i, 'Samsung'],
  [/^seiko epson/i, 'Epson'],
  [/^tp-?link\b/i, 'TP-Link'],
  [/^vivo mobile/i, 'vivo'],
  [/^western digital/i, 'Western Digital'],
  [/\bxiaomi\b/i, 'Xiaomi'],
  [/^zte\b/i, 'ZTE'],
];

/** A branch or address can follow these legal forms. */
const NAME_TERMINATOR = /[\s,.;-](?:gmbh|inc|llc|ltd|private (?:limited|ltd))\b/i;

const LEGAL_FORMS = new Set(
  `& ab ag aps as bv co coltd company corp corporation gmbh inc incorporated kg kk limited llc ltd
  ltda nv oy plc pte pty pvt sa sarl sas sdn bhd sl spa srl sro`.split(/\s+/),
);

/** In a longer name that is all uppercase, shorter words are taken to be acronyms. */
const UPPERCASE_WORD = /[A-ZÀ-Þ]{4,}/g;
const MAX_ACRONYM_LENGTH = 4;

function isLegalForm(word: string): boolean {
  return LEGAL_FORMS.has(word.toLowerCase().replace(/[./]/g, '')) || word === '.';
}

/** Shortens a registered name to the one that people know: `NETGEAR, Inc.` is `Netgear`. */
export function formatCompanyName(registeredName: string): string {
  const brand = BRANDS.find(([pattern]) => pattern.test(registeredName));
  if (brand) return brand[1];

  const [companyName = ''] = registeredName.replaceAll('&amp;', '&').split(NAME_TERMINATOR);
  const [firstWord, ...otherWords] = companyName.split(/[\s,，]+/).filter(Boolean);
  const name = [firstWord, ...dropRightWhile(otherWords, isLegalForm)].join(' ');
  const isUppercase = name.length > MAX_ACRONYM_LENGTH && name === name.toUpperCase();
  return isUppercase ? name.replace(UPPERCASE_WORD, capitalize).replace(/ AND /g, ' and ') : name;
}
