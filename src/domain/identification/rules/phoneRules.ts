import { type Rule, WEIGHT } from './rule';

export const PHONE_RULES: Rule[] = [
  { field: 'product', pattern: /(\b|s)iphone/, maker: 'Apple' },
  // The logic boards of iPhone 7 and later.
  { field: 'model', pattern: /^d\d{2,3}[a-z]?ap$/, maker: 'Apple' },
  { field: 'product', pattern: /\bpixel ?(\d{1,2}a?|fold|xl)(pro|\b)/, maker: 'Google' },
  { field: 'product', pattern: /\bgalaxy ?([ajms]\d|note|z ?f|xcover)/, maker: 'Samsung' },
  { field: 'product', pattern: /\bsm [afgjmns]\d{3}|\bs2\d (ultra|fe)\b/, maker: 'Samsung' },
  { field: 'product', pattern: /\b(redmi|poco) ?(note|[acfkmx]?\d)/, maker: 'Xiaomi' },
  { field: 'product', pattern: /\boneplus ?(\d|nord|open)/, maker: 'OnePlus' },
  { field: 'product', pattern: /\bmoto(rola)? ?([egz]\d*|edge|razr)\b/, maker: 'Motorola' },
  { field: 'product', pattern: /\bxperia\b/, maker: 'Sony' },
  { field: 'product', pattern: /\bhuawei (p\d|p smart|mate ?\d|nova|y\d)/, maker: 'Huawei' },
  { field: 'name', pattern: /\b(fairphone|zenfone|realme(?! pad| tv)|oppo (a\d|reno|find))/ },
  // Tablets and TV boxes use the same default hostname.
  { field: 'name', pattern: /^android( [0-9a-f]+| [0-9a-z]{8})?$/, weight: WEIGHT.weak },
  { field: 'maker', pattern: /^(oneplus|oppo|vivo|realme|motorola)\b/, weight: WEIGHT.weak },
];
