import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {createThemedStyles} from '../theme/createThemedStyles';
import {getTint} from '../theme/themes';
import {COMPACT_FONT_SCALE, radii, spacing} from '../theme/tokens';
import type {MenuAction} from './ActionMenu';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SwipeRowProps {
  accessibilityLabel: string;
  onPress(): void;
  /** Revealed by a swipe to the left, and offered to screen readers as the row's actions. */
  actions: MenuAction[];
  /** Opaque content without controls; usually a `Card`. */
  children: ReactNode;
}

export function SwipeRow({
  accessibilityLabel,
  onPress,
  actions,
  children,
}: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function runAction(action: MenuAction): void {
    swipeable.current?.close();
    action.onPress();
  }

  function renderActions(): ReactElement {
    return (
      <View aria-hidden={!isRevealed} style={[styles.actions, !isRevealed && styles.hidden]}>
        {actions.map(action => {
          const color = action.isDestructive ? 'out' : 'accent';
          return (
            <Touchable
              key={action.label}
              aria-label={action.label}
              isDisabled={!isRevealed}
              onPress={() => runAction(action)}
              style={[styles.action, action.isDestructive && styles.destructive]}>
              <Icon name={action.icon} color={color} />
              <Text
                variant="caption"
                color={color}
                isCentered
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {action.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}>
      <Touchable
        aria-label={accessibilityLabel}
        accessibilityActions={actions.map(({label}) => ({name: label, label}))}
        onAccessibilityAction={({nativeEvent}) =>
          actions.find(({label}) => label === nativeEvent.actionName)?.onPress()
        }
        // A tap on a revealed row only closes it, which `Swipeable` does.
        onPress={isRevealed ? undefined : () => onPress()}>
        {children}
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {overflow: 'visible'},
  actions: {flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm},
  hidden: {opacity: 0},
  action: {
    minWidth: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: getTint(colors.accent),
  },
  destructive: {backgroundColor: getTint(colors.out)},
}));
