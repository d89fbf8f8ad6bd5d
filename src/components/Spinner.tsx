import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import type {ColorName} from '../theme/themes';

interface SpinnerProps {
  color?: ColorName;
}

/** Decorative: the control or text beside it conveys the busy state. */
export function Spinner({color = 'accent'}: SpinnerProps): ReactElement {
  const {colors} = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}
