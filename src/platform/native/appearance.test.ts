import {Appearance} from 'react-native';
import {nativeAppearance} from './appearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes %s to React Native as %s', (scheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  nativeAppearance.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
