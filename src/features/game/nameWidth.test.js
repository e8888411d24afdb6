import { estimateNameWidthEm } from './nameWidth';

// Each actualWidthEm is the sum of the advance widths in Outfit-ExtraBold.ttf.
test.each([
  ['Mohammed', 5.549],
  ['Delgado', 3.967],
  ['WILLOW', 4.275],
])('overestimates the width of %s by less than 15%%', (name, actualWidthEm) => {
  const ratio = estimateNameWidthEm(name) / actualWidthEm;
  expect(ratio).toBeGreaterThanOrEqual(1);
  expect(ratio).toBeLessThan(1.15);
});
