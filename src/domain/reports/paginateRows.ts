/** Splits `rows` into runs whose `height` sums to at most `maxHeight`. A taller row is alone. */
export function paginateRows<Row extends { height: number }>(
  rows: Row[],
  maxHeight: number,
  firstPageOffset = 0,
): Row[][] {
  const pages: Row[][] = [];
  let page: Row[] = [];
  let usedHeight = firstPageOffset;
  for (const row of rows) {
    if (page.length > 0 && usedHeight + row.height > maxHeight) {
      pages.push(page);
      page = [];
      usedHeight = 0;
    }
    page.push(row);
    usedHeight += row.height;
  }
  return page.length > 0 ? [...pages, page] : pages;
}
