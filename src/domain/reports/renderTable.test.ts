import { range } from 'es-toolkit';

import { renderTable } from './renderTable';

function renderPages(rowCount, note = '') {
  const rows = range(rowCount).map((index) => ({ cells: [{ text: `row-${index}` }], note }));
  const pages = renderTable({
    title: 'Devices',
    columns: [{ title: 'Name', widthPercent: 100 }],
    rows,
  });
  return pages.map(({ markup }) => markup);
}

it('repeats the header row on every page', () => {
  expect(renderPages(100)).toEqual(Array(3).fill(expect.stringContaining('>Name</th>')));
});

it('renders every row once, in order', () => {
  const rowNames = renderPages(100)
    .join('')
    .match(/row-\d+/g);

  expect(rowNames).toEqual(range(100).map((index) => `row-${index}`));
});

it('marks the later pages as continued', () => {
  const isContinued = renderPages(100).map((page) => page.includes('Devices (continued)'));

  expect(isContinued).toEqual([false, true, true]);
});

it('gives a row that is taller than a page its own block', () => {
  expect(renderPages(2, 'line\n'.repeat(100))).toHaveLength(2);
});
