const IP_FRAGMENT = /^\d{0,3}(\.\d{0,3}){0,3}$/;
const HEX_DIGITS = /^[0-9a-f]{2,12}$/;

/** Without a separator, shorter text such as "da" or "bed" is more likely the start of a name. */
const MIN_UNSEPARATED_LENGTH = 4;

/** Returns `word` in the form `aa:bb:c`, or null if it does not look like part of a MAC address. */
export function parseMacFragment(word: string): string | null {
  const groups = word.toLowerCase().split(/[:.-]/);
  if (IP_FRAGMENT.test(word) || !HEX_DIGITS.test(groups.join(''))) return null;
  if (groups.length === 1 && word.length < MIN_UNSEPARATED_LENGTH) return null;

  return groups.map((group) => group.replace(/(..)(?=.)/g, '$1:')).join(':');
}
