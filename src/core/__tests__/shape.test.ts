import { sameShape } from '@/core/records/shape';

test.each([
  ['A-01-03', 'B-02-01', true],
  ['A9', 'B10', true],
  ['BAY-2', 'bay-14', true],
  ['BAY-001', 'ABC-001', false],
  ['A-1', 'AB-1', false],
  ['101', '4011', false],
  ['A1', '11', false],
  ['Backroom', 'Freezer', false],
])('%s and %s have one shape: %s', (a, b, same) => expect(sameShape(a, b)).toBe(same));
