import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {createThemedStyles} from '../theme/createThemedStyles';
import {getTint} from '../theme/themes';
import {COMPACT_FONT_SCALE, radii, spacing} from '../theme/tokens';
import type {TabParamList} from './routes';

const MAX_SHOWN_COUNT = 99;
/** iOS has no trait for the tab role, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const tabIcons: Record<keyof TabParamList, {active: IconName; inactive: IconName}> = {
  Dashboard: {active: 'printer', inactive: 'printer-outline'},
  Reorder: {active: 'cart', inactive: 'cart-outline'},
  Insights: {active: 'chart-box', inactive: 'chart-box-outline'},
  Settings: {active: 'cog', inactive: 'cog-outline'},
};

export function TabBar({state, descriptors, navigation, insets}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, {paddingBottom: Math.max(insets.bottom - spacing.sm, 0)}]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as keyof TabParamList}
          isActive={index === state.index}
          count={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          onPress={() => {
            // A list scrolls to its top on this event.
            navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
            navigation.navigate(route.name);
          }}
        />
      ))}
    </View>
  );
}

interface TabProps {
  name: keyof TabParamList;
  isActive: boolean;
  count: number;
  onPress(): void;
}

function Tab({name, isActive, count, onPress}: TabProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const label = t(`tabs.${name}`);
  const color = isActive ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={count > 0 ? t('tabs.withCount', {label, count}) : label}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}>
      <View style={styles.iconArea}>
        {isActive && <View style={[StyleSheet.absoluteFill, styles.activeShape]} />}
        <Icon name={tabIcons[name][isActive ? 'active' : 'inactive']} size={24} color={color} />
        {count > 0 && (
          <View style={styles.count}>
            <Text variant="caption" color="onPrimary" allowFontScaling={false}>
              {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
  iconArea: {width: 56, height: 32, alignItems: 'center', justifyContent: 'center'},
  activeShape: {borderRadius: radii.button, backgroundColor: getTint(colors.accent)},
  count: {
    position: 'absolute',
    top: -4,
    left: 32,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.destructive,
  },
}));
