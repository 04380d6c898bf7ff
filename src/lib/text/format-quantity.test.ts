import { formatBytes, formatCount } from './format-quantity';

test.each([
  [0, '0 B'],
  [999_600, '1 MB'],
  [42_400_000, '42 MB'],
  [1_840_000_000, '1.8 GB'],
])('formats %i bytes', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [0, '0 devices'],
  [1, '1 device'],
  [1000, '1,000 devices'],
])('formats a count of %i', (count, expected) => {
  expect(formatCount(count, 'device')).toBe(expected);
});
