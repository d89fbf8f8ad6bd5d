import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {inkColors} from '../theme/supplyColors';
import {useTheme} from '../theme/ThemeProvider';
import {getTint, type Theme} from '../theme/themes';

/** Below this height the drawing shrinks, which keeps an empty state's action on screen. */
const SHORT_WINDOW_HEIGHT = 700;

const {cyan, magenta, yellow} = inkColors;

type Colors = Theme['colors'];

// Each drawing inherits the card fill and accent outline of the enclosing group.
const drawings = {
  printer: (colors: Colors) => (
    <>
      <Rect x={56} y={24} width={48} height={30} rx={5} />
      <Rect x={38} y={46} width={84} height={44} rx={11} fill={colors.primary} />
      <Circle cx={108} cy={58} r={3} fill={colors.onPrimary} stroke="none" />
      <Rect x={54} y={70} width={52} height={38} rx={5} />
      <Path d="M64 81h32" stroke={cyan} strokeWidth={4} />
      <Path d="M64 89h18" stroke={magenta} strokeWidth={4} />
      <Path d="M64 97h26" stroke={yellow} strokeWidth={4} />
    </>
  ),
  cartridge: () => (
    <>
      <Rect x={68} y={24} width={24} height={16} rx={4} />
      <Rect x={50} y={34} width={60} height={72} rx={11} />
      <Path
        d="M80 50c8 10 13 16 13 24a13 13 0 0 1-26 0c0-8 5-14 13-24z"
        fill={cyan}
        stroke="none"
      />
      <Path d="M68 96h24" />
    </>
  ),
  stocked: (colors: Colors) => (
    <>
      <Path d="M58 42v22" stroke={cyan} strokeWidth={14} />
      <Path d="M78 32v32" stroke={magenta} strokeWidth={14} />
      <Path d="M98 38v26" stroke={yellow} strokeWidth={14} />
      <Rect x={40} y={58} width={76} height={46} rx={9} />
      <Path d="M68 74h20" />
      <Circle cx={114} cy={96} r={15} fill={colors.ok} stroke={colors.card} />
      <Path d="M107 96l5 5 9-10" fill="none" stroke={colors.card} />
    </>
  ),
  search: () => (
    <>
      <Path d="M97 81l20 20" strokeWidth={9} />
      <Circle cx={75} cy={59} r={29} />
      <Path d="M63 52h24" stroke={cyan} strokeWidth={4} />
      <Path d="M63 60h14" stroke={magenta} strokeWidth={4} />
      <Path d="M63 68h20" stroke={yellow} strokeWidth={4} />
    </>
  ),
  history: () => (
    <>
      <Circle cx={80} cy={64} r={38} />
      <Path d="M80 64V42" stroke={cyan} strokeWidth={5} />
      <Path d="M80 64l16 10" stroke={magenta} strokeWidth={5} />
      <Circle cx={80} cy={64} r={5} fill={yellow} stroke="none" />
    </>
  ),
  chart: (colors: Colors) => (
    <>
      <Rect x={38} y={28} width={84} height={74} rx={11} />
      <Path d="M56 86V70" stroke={cyan} strokeWidth={9} />
      <Path d="M72 86V58" stroke={magenta} strokeWidth={9} />
      <Path d="M88 86V66" stroke={yellow} strokeWidth={9} />
      <Path d="M104 86V46" stroke={colors.chart} strokeWidth={9} />
    </>
  ),
  team: () => (
    <>
      <Circle cx={105} cy={54} r={11} fill={yellow} stroke="none" />
      <Path d="M86 94v-4a19 19 0 0 1 38 0v4z" fill={magenta} stroke="none" />
      <Circle cx={68} cy={46} r={15} />
      <Path d="M40 100v-4a28 28 0 0 1 56 0v4z" />
    </>
  ),
  file: () => (
    <>
      <Path d="M58 22h32l20 20v56a8 8 0 0 1-8 8H58a8 8 0 0 1-8-8V30a8 8 0 0 1 8-8z" />
      <Path d="M90 22v20h20" />
      <Path d="M63 62h34" stroke={cyan} strokeWidth={5} />
      <Path d="M63 75h22" stroke={magenta} strokeWidth={5} />
      <Path d="M63 88h29" stroke={yellow} strokeWidth={5} />
    </>
  ),
  lock: () => (
    <>
      <Path d="M62 58V44a18 18 0 0 1 36 0v14" fill="none" strokeWidth={6} />
      <Rect x={48} y={56} width={64} height={48} rx={11} />
      <Circle cx={80} cy={75} r={7} fill={yellow} stroke="none" />
      <Path d="M80 78v11" stroke={yellow} strokeWidth={6} />
    </>
  ),
  offline: () => (
    <>
      <Path d="M56 90a19 19 0 0 1-2-38 27 27 0 0 1 52 2 18 18 0 0 1-1 36z" />
      <Path d="M71 59l18 18M89 59L71 77" stroke={magenta} strokeWidth={5} />
    </>
  ),
  error: () => (
    <>
      <Path d="M72 30a9 9 0 0 1 16 0l32 56a9 9 0 0 1-8 14H48a9 9 0 0 1-8-14z" />
      <Path d="M80 52v20M80 85v.1" stroke={magenta} strokeWidth={7} />
    </>
  ),
};

export type IllustrationName = keyof typeof drawings;

export function Illustration({name}: {name: IllustrationName}): ReactElement {
  const {colors} = useTheme();
  const scale = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 0.7 : 1;
  return (
    <View aria-hidden>
      <Svg width={160 * scale} height={128 * scale} viewBox="0 0 160 128">
        <Circle cx={80} cy={64} r={62} fill={getTint(colors.accent)} />
        <Circle cx={14} cy={34} r={4} fill={cyan} />
        <Circle cx={146} cy={28} r={3} fill={magenta} />
        <Circle cx={150} cy={92} r={4.5} fill={yellow} />
        <G
          fill={colors.card}
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round">
          {drawings[name](colors)}
        </G>
      </Svg>
    </View>
  );
}
