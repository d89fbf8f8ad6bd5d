import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createThemedStyles} from '../theme/createThemedStyles';
import {inkColors} from '../theme/supplyColors';
import {radii} from '../theme/tokens';
import {RowContent, rowStyles, type RowContentProps} from './ListRow';
import {Touchable} from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 150})}],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      aria-checked={isOn}
      accessibilityHint={contentProps.subtitle}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={rowStyles.row}>
      <RowContent {...contentProps} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: inkColors.gray},
  trackOn: {backgroundColor: colors.primary},
  thumb: {width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onPrimary},
}));
