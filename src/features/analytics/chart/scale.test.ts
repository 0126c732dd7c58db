import { computeTicks, findNearestIndex, findPeak } from './scale';

test.each([
  [0, [0, 1]],
  [1, [0, 1]],
  [3, [0, 1, 2, 3]],
  [5, [0, 2, 4, 6]],
  [20, [0, 5, 10, 15, 20]],
  [314, [0, 100, 200, 300, 400]],
  [4000, [0, 1000, 2000, 3000, 4000]],
  [1_234_567, [0, 500_000, 1_000_000, 1_500_000]],
])('the ticks for a maximum of %i are %j', (maxCount, expectedTicks) => {
  expect(computeTicks(maxCount)).toEqual(expectedTicks);
});

test.each([
  [-0.2, 0],
  [0.08, 0],
  [0.09, 1],
  [1.3, 6],
])('of 7 points, the nearest to xFraction %d has index %i', (xFraction, expectedIndex) => {
  expect(findNearestIndex(xFraction, 7)).toBe(expectedIndex);
});

test('the latest of equal maxima is the peak', () => {
  const series = [
    { date: '2027-01-08', count: 5 },
    { date: '2027-01-09', count: 5 },
    { date: '2027-01-10', count: 2 },
  ];

  expect(findPeak(series).date).toBe('2027-01-09');
});
