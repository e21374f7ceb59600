import { TEXT_CONTEXT } from '@test/text-context';
import { formatList } from './list-formatter';

test.each([
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C', 'D'], 'A, B, C and D'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B, C and 2 more'],
])('%j is listed as %s', (items, expectedText) => {
  expect(formatList(items, TEXT_CONTEXT.t)).toBe(expectedText);
});
