export interface Page<Item> {
  items: Item[];
  /** The `offset` of the next page, or null after the last page. */
  nextOffset: number | null;
}
