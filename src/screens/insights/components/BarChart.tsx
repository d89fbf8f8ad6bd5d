import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Rect} from 'react-native-svg';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {useTheme} from '../../../theme/ThemeProvider';
import {COMPACT_FONT_SCALE, spacing} from '../../../theme/tokens';

const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 6;
const MARKER_RADIUS = 3;
/** Room above the highest bar for its marker. */
const MARKER_CLEARANCE = 12;

export interface Bar {
  key: string;
  value: number;
  axisLabel: string;
  /** What a screen reader says for the bar. */
  description: string;
  hasMarker?: boolean;
}

interface BarChartProps {
  label: string;
  /** The last bar is highlighted. */
  bars: Bar[];
  height: number;
  /** Returns the label of the gridline at the highest value. */
  formatMaxValue(value: number): string;
  onSelect?(key: string): void;
}

export function BarChart({
  label,
  bars,
  height,
  formatMaxValue,
  onSelect,
}: BarChartProps): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(...bars.map(({value}) => value));
  return (
    <View role="group" aria-label={label}>
      {maxValue > 0 && (
        <View aria-hidden style={styles.gridline}>
          <Text variant="secondary" maxFontSizeMultiplier={1} style={styles.gridLabel}>
            {formatMaxValue(maxValue)}
          </Text>
        </View>
      )}
      <View style={styles.columns}>
        {bars.map((bar, index) => {
          const content = (
            <BarColumn
              bar={bar}
              barHeight={Math.max(
                MIN_BAR_HEIGHT,
                maxValue > 0 ? (bar.value / maxValue) * height : 0,
              )}
              columnHeight={height + MARKER_CLEARANCE}
              isHighlighted={index === bars.length - 1}
            />
          );
          const columnProps = {'aria-label': bar.description, style: styles.column};
          return onSelect ? (
            <Touchable key={bar.key} {...columnProps} onPress={() => onSelect(bar.key)}>
              {content}
            </Touchable>
          ) : (
            <View key={bar.key} {...columnProps} accessible role="img">
              {content}
            </View>
          );
        })}
      </View>
    </View>
  );
}

interface BarColumnProps {
  bar: Bar;
  barHeight: number;
  columnHeight: number;
  isHighlighted: boolean;
}

function BarColumn({bar, barHeight, columnHeight, isHighlighted}: BarColumnProps): ReactElement {
  const {colors, isDark} = useTheme();
  const top = columnHeight - barHeight;
  const mutedOpacity = isDark ? 0.55 : 0.35;
  return (
    <>
      <Svg width="100%" height={columnHeight}>
        {bar.hasMarker && (
          <Circle cx="50%" cy={top - MARKER_CLEARANCE / 2} r={MARKER_RADIUS} fill={colors.low} />
        )}
        <Rect
          x="12%"
          y={top}
          width="76%"
          height={barHeight}
          rx={Math.min(BAR_RADIUS, barHeight / 2)}
          fill={colors.chart}
          fillOpacity={isHighlighted ? 1 : mutedOpacity}
        />
      </Svg>
      <Text
        variant={isHighlighted ? 'secondaryStrong' : 'secondary'}
        color={isHighlighted ? 'accent' : 'textSecondary'}
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {bar.axisLabel}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  gridline: {
    marginBottom: -MARKER_CLEARANCE,
    borderBottomWidth: 1,
    borderBottomColor: colors.track,
  },
  gridLabel: {fontSize: 12, textAlign: 'right', marginBottom: spacing.sm, marginTop: 2},
  columns: {flexDirection: 'row', marginHorizontal: -3},
  column: {flex: 1, gap: 6},
}));
