/** How much one match counts toward a device type. */
export const WEIGHT = {
  /** The device states what it is. Alone, it gives high confidence. */
  decisive: 10,
  /** Typical of one device type. Alone, it gives medium confidence. */
  strong: 4,
  /** Alone, it gives low confidence. */
  weak: 2,
  /** Alone, it identifies nothing. */
  supporting: 1,
} as const;

/**
 * A group of clue kinds that rules match together: `name` is a hostname or friendly name, `banner`
 * a server header, page title or realm, and `maker` a manufacturer or MAC vendor.
 */
export type ClueField = 'model' | 'category' | 'service' | 'name' | 'banner' | 'maker';

export interface Rule {
  /**
   * `product` is a product name distinctive enough to match in a model, name or banner. `brand` is
   * a company that makes one type of device, matched in a maker, model or banner.
   */
  field: ClueField | 'product' | 'brand';
  /** Tested against lowercase words with single spaces: `_ipp._tcp` is `ipp tcp`. */
  pattern: RegExp;
  /** Defaults to `decisive` in a model or category, and to `strong` elsewhere and for a brand. */
  weight?: number;
  maker?: string;
}
