import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {Meter} from './Meter';

interface ProgressBarProps {
  label: string;
  value: number;
  total: number;
}

export function ProgressBar({label, value, total}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}>
      <Meter valuePct={total > 0 ? (value / total) * 100 : 0} fills={[colors.chart]} />
    </View>
  );
}
