import { Appearance } from 'react-native';
import { setNativeTheme } from './appearance';

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('the theme %s sets the color scheme %s', (theme, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setNativeTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});
