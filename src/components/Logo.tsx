import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {inkColors} from '../theme/supplyColors';
import {lightTheme} from '../theme/themes';

const BASELINE = 64;
const bars = [
  {x: 16, height: 31, fill: inkColors.cyan},
  {x: 30.5, height: 18, fill: inkColors.magenta},
  {x: 45, height: 44, fill: inkColors.yellow},
  {x: 59.5, height: 26, fill: lightTheme.colors.blackSupply},
];

export function Logo({size = 84}: {size?: number}): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 84 84">
        <Rect width={84} height={84} rx={24} fill={lightTheme.colors.card} />
        {bars.map(bar => (
          <Rect key={bar.x} {...bar} y={BASELINE - bar.height} width={9} rx={4.5} />
        ))}
      </Svg>
    </View>
  );
}
