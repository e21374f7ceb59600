import { DOG_COLORS, pickDistinctColor } from './dog-colors';

test('twelve dogs get twelve different colors', () => {
  const colors: string[] = [];
  while (colors.length < 12) colors.push(pickDistinctColor(colors));

  expect(colors.sort()).toEqual(Object.values(DOG_COLORS).sort());
});

test('the color after orange has the opposite hue', () => {
  expect(pickDistinctColor([DOG_COLORS.orange])).toBe(DOG_COLORS.sky);
});
