import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type AccessibilityActionEvent} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {createThemedStyles} from '../theme/createThemedStyles';
import {getSupplyFills} from '../theme/supplyColors';
import {useTheme} from '../theme/ThemeProvider';
import {MIN_TARGET_SIZE, radii} from '../theme/tokens';
import {LevelBar, type LevelBarProps} from './LevelBar';

const THUMB_SIZE = 30;
const ACCESSIBILITY_STEP_PCT = 5;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface LevelSliderProps extends Omit<LevelBarProps, 'isAnimated'> {
  label: string;
  onChange(levelPct: number): void;
}

export function LevelSlider({label, onChange, ...barProps}: LevelSliderProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const {levelPct} = barProps;

  function setLevel(unclampedPct: number): void {
    onChange(Math.min(100, Math.max(0, Math.round(unclampedPct))));
  }

  function moveThumb({x}: {x: number}): void {
    setLevel(((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * 100);
  }

  function stepLevel({nativeEvent}: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    setLevel(levelPct + direction * ACCESSIBILITY_STEP_PCT);
  }

  const pan = usePanGesture({
    minDistance: 0,
    runOnJS: true,
    onBegin: moveThumb,
    onUpdate: moveThumb,
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={levelPct}
        aria-valuetext={t('percent', {value: levelPct})}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepLevel}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}>
        <View style={styles.track}>
          <LevelBar {...barProps} isAnimated={false} />
          <View
            style={[
              styles.thumb,
              {left: `${levelPct}%`, borderColor: getSupplyFills(theme, barProps)[0]},
            ]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  slider: {height: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2},
  track: {justifyContent: 'center', pointerEvents: 'none'},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    backgroundColor: colors.onPrimary,
    boxShadow: shadows.floating,
  },
}));
