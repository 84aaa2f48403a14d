import { createChartScales } from './chartGeometry';

test('bars and a balance of similar size share one axis', () => {
  const { barScale, lineScale } = createChartScales([500_00], [900_00]);

  expect(lineScale).toBe(barScale);
});

test('bars stay tall when the balance is a hundred times larger', () => {
  const { barScale } = createChartScales([500_00], [50_000_00]);

  expect(barScale.getY(0) - barScale.getY(500_00)).toBeGreaterThan(50);
});
