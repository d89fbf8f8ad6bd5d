import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/tokens';
import {Button, type ButtonProps} from './Button';
import {Illustration, type IllustrationName} from './Illustration';
import {Text} from './Text';

type EmptyStateAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isLoading'>;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="text" size="compact" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  title: {marginTop: spacing.sm},
  message: {maxWidth: 300},
  action: {marginTop: spacing.md},
});
