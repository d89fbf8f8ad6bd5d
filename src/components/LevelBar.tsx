import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {getSupplyFills, type SupplyAppearance} from '../theme/supplyColors';
import {useTheme} from '../theme/ThemeProvider';
import {Meter} from './Meter';

export interface LevelBarProps extends SupplyAppearance {
  levelPct: number;
  /** Position of the tick. Without it there is none. */
  thresholdPct?: number;
  isAnimated?: boolean;
}

/** Decorative: the text beside it states the level. */
export function LevelBar({
  levelPct,
  thresholdPct,
  isAnimated,
  ...supply
}: LevelBarProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden>
      <Meter valuePct={levelPct} fills={getSupplyFills(theme, supply)} isAnimated={isAnimated} />
      {thresholdPct !== undefined && <View style={[styles.tick, {left: `${thresholdPct}%`}]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tick: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 4,
    marginLeft: -2,
    borderRadius: 2,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.textSecondary,
  },
}));
