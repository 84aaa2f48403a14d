import { calculateAxisTicks } from './axis';

test.each([
  [
    [0, 5105_27],
    ['0', '2k', '4k', '6k'],
  ],
  [
    [-642_18, 320_00],
    ['−1,000', '−500', '0', '500'],
  ],
  [
    [100_210_00, 100_290_00],
    ['100,200', '100,220', '100,240', '100,260', '100,280', '100,300'],
  ],
  [
    [0, 999_999_999_99],
    ['0', '500M', '1,000M'],
  ],
  [
    [0, 0],
    ['0', '1'],
  ],
])('encloses %j in round ticks', (values, expectedLabels) => {
  expect(calculateAxisTicks(values, 4).map(tick => tick.label)).toEqual(expectedLabels);
});
