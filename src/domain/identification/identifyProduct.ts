import { minBy } from 'es-toolkit';

import type { Clue } from '@/types/clue';
import type { Estimate } from '@/types/identification';

import { formatCompanyName } from './formatCompanyName';
import type { RuleMatch } from './matchRules';
import { decodeModelCode } from './modelCodes';
import { isAppleHost, isSameSource } from './selectClues';

/** Models that name a program. The manufacturer beside one is the program's author. */
const SOFTWARE_MODEL =
  /^(windows media|mini(dlna|upnp)|plex|jellyfin|emby|kodi|xbmc|shairport|homebridge|openwrt)/i;

const PLACEHOLDER_VALUE = /^(unknown|none|n\/a|default|[\d\s.,-]*)$/i;

const PLACEHOLDER_MODELS = [
  PLACEHOLDER_VALUE,
  /^(xserve|rackmac|macsamba|timecapsule)/i,
  /^(google cast group|eureka dongle)$/i,
  // An Apple logic board, such as J305AP.
  /^[A-Z]\d{2,3}[A-Za-z]?AP$/,
];

/** These vendors make the network adapter, which says nothing about who made the device. */
const ADAPTER_VENDOR =
  /^(intel|realtek|broadcom|qualcomm|mediatek|texas instruments|silicon lab\w+|azurewave|murata|liteon|foxconn|cloud network|wistron|wnc|lg innotek|asix)\b/i;

function isHardwareModel({ kind, value }: Clue): boolean {
  return (
    kind === 'model' &&
    !SOFTWARE_MODEL.test(value) &&
    !PLACEHOLDER_MODELS.some((pattern) => pattern.test(value))
  );
}

/** Prefers the model that gave the strongest match. */
function findModelClue(clues: Clue[], matches: RuleMatch[]): Clue | undefined {
  return minBy(clues.filter(isHardwareModel), (clue) => {
    const matchIndex = matches.findIndex(
      ({ evidence }) => evidence.kind === 'clue' && evidence.clue === clue,
    );
    return matchIndex === -1 ? matches.length : matchIndex;
  });
}

function findManufacturer(clues: Clue[]): string | null {
  const programs = clues.filter(
    ({ kind, value }) => kind === 'model' && SOFTWARE_MODEL.test(value),
  );
  const manufacturer = clues.find(
    (clue) =>
      clue.kind === 'manufacturer' &&
      !PLACEHOLDER_VALUE.test(clue.value) &&
      !programs.some((model) => isSameSource(model, clue)),
  );
  return manufacturer ? formatCompanyName(manufacturer.value) : null;
}

function findDeviceVendor(clues: Clue[]): string | null {
  if (isAppleHost(clues)) return 'Apple';
  const vendor = clues.find(({ kind, value }) => kind === 'vendor' && !ADAPTER_VENDOR.test(value));
  return vendor?.value ?? null;
}

/** A device that announces its manufacturer separately often omits it from the model: `DS220+`. */
function formatModel(model: string, manufacturer: string | null): string {
  const decodedModel = decodeModelCode(model);
  if (decodedModel) return decodedModel;

  const brand = manufacturer?.toLowerCase().split(' ')[0];
  return brand && !model.toLowerCase().includes(brand) ? `${manufacturer} ${model}` : model;
}

/** `matches` are those that support the estimated device type, strongest first. */
export function identifyProduct(
  clues: Clue[],
  matches: RuleMatch[],
): Pick<Estimate, 'maker' | 'model'> {
  const modelClue = findModelClue(clues, matches);
  const modelManufacturer = modelClue
    ? findManufacturer(clues.filter((clue) => isSameSource(clue, modelClue)))
    : null;
  return {
    maker:
      modelManufacturer ??
      findManufacturer(clues) ??
      matches.find((match) => match.maker !== null)?.maker ??
      findDeviceVendor(clues),
    model: modelClue ? formatModel(modelClue.value, modelManufacturer) : null,
  };
}
