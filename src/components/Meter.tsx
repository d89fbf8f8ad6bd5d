import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radii} from '../theme/tokens';
import {Stripes} from './Stripes';

const ANIMATION_DURATION_MS = 400;
const BAR_HEIGHT = 10;

interface MeterProps {
  valuePct: number;
  fills: string[];
  isAnimated?: boolean;
}

/** A decorative track filled to `valuePct`. Reanimated skips the transition under reduced motion. */
export function Meter({valuePct, fills, isAnimated = true}: MeterProps): ReactElement {
  const styles = useStyles();
  const width = `${valuePct}%` as const;
  const animatedWidth = useAnimatedStyle(() => ({
    width: isAnimated ? withTiming(width, {duration: ANIMATION_DURATION_MS}) : width,
  }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, valuePct > 0 && styles.nonEmptyFill, animatedWidth]}>
        <Stripes fills={fills} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.track},
  fill: {height: BAR_HEIGHT, borderRadius: radii.pill, overflow: 'hidden'},
  nonEmptyFill: {minWidth: BAR_HEIGHT},
}));
