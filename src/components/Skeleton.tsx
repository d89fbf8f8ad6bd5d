import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radii, spacing} from '../theme/tokens';
import {Card} from './Card';

/** Pulsing placeholder cards for a list that is loading. */
export function Skeleton({rowCount = 3}: {rowCount?: number}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.value}));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, {duration: 800}), -1, true);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      tabIndex={0}
      aria-label={t('loading')}
      style={[styles.list, pulse]}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index}>
          <View style={styles.row}>
            <View style={styles.icon} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.title]} />
              <View style={[styles.line, styles.subtitle]} />
            </View>
          </View>
          <View style={styles.line} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  list: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  icon: {width: 40, height: 40, borderRadius: radii.input, backgroundColor: colors.track},
  lines: {flex: 1, gap: spacing.sm},
  line: {height: 10, borderRadius: radii.pill, backgroundColor: colors.track},
  title: {width: '45%', height: 14},
  subtitle: {width: '70%'},
}));
