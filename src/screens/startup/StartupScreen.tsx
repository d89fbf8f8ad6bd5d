import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useConfirm} from '../../components/ConfirmDialog';
import {EmptyState} from '../../components/EmptyState';
import {Logo} from '../../components/Logo';
import {Text} from '../../components/Text';
import {resumeFailedReads} from '../../features/session/sessionThunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {useTheme} from '../../theme/ThemeProvider';
import {spacing} from '../../theme/tokens';

/** Continues the launch screen while storage is read, and offers a way on when a read fails. */
export function StartupScreen(): ReactElement {
  const {t} = useTranslation('sync');
  const styles = useStyles();
  const {isDark} = useTheme();
  const hasReadFailure = useAppSelector(state => state.syncStatus.hasReadFailure);
  if (hasReadFailure) {
    return <ReadFailure />;
  }
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.splash}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Logo />
    </View>
  );
}

function ReadFailure(): ReactElement {
  const {t} = useTranslation('sync', {keyPrefix: 'readFailure'});
  const {t: tCommon} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const askConfirmation = useConfirm();

  async function discardUnreadableData(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('confirmTitle'),
      message: t('confirmMessage'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(resumeFailedReads('discard'));
    }
  }

  return (
    <View style={styles.screen}>
      <SafeAreaView edges={['top']} style={styles.header}>
        <Text role="heading" aria-level={1} variant="title" color="onPrimary">
          {tCommon('appName')}
        </Text>
      </SafeAreaView>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="error"
          title={t('title')}
          message={t('message')}
          action={{label: t('retry'), onPress: () => dispatch(resumeFailedReads('retry'))}}
          secondaryAction={{label: t('discard'), onPress: discardUnreadableData}}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1},
  header: {padding: spacing.lg, backgroundColor: colors.header},
  content: {flexGrow: 1, padding: spacing.xxl},
  splash: {flex: 1, alignItems: 'center', justifyContent: 'center'},
}));
