import {Appearance} from 'react-native';
import type {SystemAppearance} from '../types';

export const nativeAppearance: SystemAppearance = {
  setColorScheme: scheme => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
