import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useTheme} from '../theme/ThemeProvider';
import {getTint, type Tone} from '../theme/themes';
import {radii, spacing} from '../theme/tokens';
import {joinTexts} from '../utils/joinTexts';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';

const defaultIcons: Record<Tone, IconName> = {
  accent: 'information-outline',
  neutral: 'information-outline',
  ok: 'check-circle-outline',
  low: 'alert-outline',
  out: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading' | 'accessibilityLabel'>[];
  onDismiss?(): void;
  /** Edge to edge and slim, for the slot under the header. */
  isStrip?: boolean;
}

export function Banner({
  message,
  title,
  tone = 'accent',
  icon = defaultIcons[tone],
  actions = [],
  onDismiss,
  isStrip = false,
}: BannerProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  // The tint of the dark amber that `low` text needs is brown, so warnings have their own surface.
  const backgroundColor = tone === 'low' ? colors.lowSurface : getTint(colors[tone]);
  // A strip is mounted once per screen in the stack, so it would be announced repeatedly.
  const isUrgent = !isStrip && tone === 'out';
  useAnnouncement(isUrgent ? joinTexts([title, message], '. ') : undefined);
  return (
    <View style={[styles.banner, isStrip && styles.strip, {backgroundColor}]}>
      <Icon name={icon} size={isStrip ? 18 : 20} color={tone} />
      <View style={styles.body}>
        <View
          accessible
          role={tone === 'out' ? 'alert' : 'status'}
          aria-live={isUrgent ? 'off' : 'polite'}>
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text
            variant={isStrip ? 'secondaryStrong' : 'secondary'}
            color={isStrip ? tone : 'text'}
            style={!isStrip && styles.message}>
            {message}
          </Text>
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} variant="text" size="compact" {...action} />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label={t('dismiss')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  strip: {paddingVertical: spacing.sm, paddingHorizontal: spacing.lg, borderRadius: 0},
  body: {flex: 1},
  message: {fontSize: 14, lineHeight: 20},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginLeft: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  dismiss: {margin: -spacing.md, marginLeft: -spacing.sm},
});
