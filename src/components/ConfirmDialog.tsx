import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useRequiredContext} from '../hooks/useRequiredContext';
import {createThemedStyles} from '../theme/createThemedStyles';
import {spacing} from '../theme/tokens';
import {Backdrop} from './Backdrop';
import {Button} from './Button';
import {IconBox} from './IconBox';
import {Overlay} from './Overlay';
import {Text} from './Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type AskConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface PendingConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<AskConfirmation | null>(null);

export function ConfirmProvider({children}: {children: ReactNode}): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const askConfirmation = useCallback<AskConfirmation>(
    confirmation => new Promise(resolve => setPending({...confirmation, resolve})),
    [],
  );

  // A confirmation that another one replaces counts as declined.
  useEffect(() => () => pending?.resolve(false), [pending]);

  return (
    <ConfirmContext value={askConfirmation}>
      {children}
      {pending && (
        <ConfirmDialog
          {...pending}
          onAnswer={isConfirmed => {
            pending.resolve(isConfirmed);
            setPending(null);
          }}
        />
      )}
    </ConfirmContext>
  );
}

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): AskConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}

interface ConfirmDialogProps extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const cancelDialog = (): void => onAnswer(false);
  useAnnouncement(title);
  return (
    <Overlay onClose={cancelDialog}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancelDialog}
        style={styles.layer}>
        <Backdrop onPress={cancelDialog} />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <IconBox
            icon={isDestructive ? 'alert-outline' : 'help-circle-outline'}
            tone={isDestructive ? 'out' : 'accent'}
            size={48}
          />
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button label={cancelLabel ?? t('cancel')} variant="tinted" onPress={cancelDialog} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  layer: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl},
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    maxHeight: '88%',
    borderRadius: 28,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: {gap: spacing.md, padding: spacing.xl},
  buttons: {gap: spacing.sm, marginTop: spacing.sm},
}));
