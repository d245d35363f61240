import { layOutLabels } from './layOutLabels';

const BOUNDS = { left: 0, right: 300 };
const LABEL = { text: 'Maple Street', x: 150, y: 50 };

it('omits a label that overlaps an earlier one', () => {
  expect(layOutLabels([LABEL, { text: 'Café', x: 160, y: 55 }], BOUNDS)).toEqual([LABEL]);
});

it('keeps labels on separate lines', () => {
  expect(layOutLabels([LABEL, { ...LABEL, y: 70 }], BOUNDS)).toHaveLength(2);
});

it('moves a label inside the bounds', () => {
  expect(layOutLabels([{ ...LABEL, x: 300 }], BOUNDS)[0].x).toBeLessThan(270);
});
