import {useNavigation} from '@react-navigation/native';
import {createContext, useContext, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsTabScreen} from '../hooks/useIsTabScreen';
import {createThemedStyles} from '../theme/createThemedStyles';
import {COMPACT_FONT_SCALE, spacing} from '../theme/tokens';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress(): void;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: HeaderAction[];
}

/** Content that every screen shows directly under its header, such as the offline banner. */
export const HeaderSlotContext = createContext<ReactNode>(null);

/** A tab has a large title; any other screen has a back button. */
export function Header({title, subtitle, actions = []}: HeaderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTab = useIsTabScreen();
  const slot = useContext(HeaderSlotContext);
  return (
    <View>
      <View
        style={[styles.header, !isTab && styles.withBack, {paddingTop: insets.top + spacing.md}]}>
        {!isTab && (
          <IconButton
            variant="header"
            icon="arrow-left"
            label={t('back')}
            onPress={navigation.goBack}
          />
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            color="onPrimary"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="secondary"
              color="onPrimarySecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.subtitle}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions.map(action => (
          <IconButton key={action.label} variant="header" {...action} />
        ))}
      </View>
      {slot}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.lg,
    backgroundColor: colors.header,
  },
  withBack: {paddingLeft: spacing.sm},
  titles: {flex: 1, paddingHorizontal: spacing.xs},
  subtitle: {fontSize: 14, lineHeight: 20},
}));
