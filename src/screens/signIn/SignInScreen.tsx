import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {LegalLinks} from '../../components/LegalLinks';
import {Logo} from '../../components/Logo';
import {Text} from '../../components/Text';
import {useKeyboardResize} from '../../hooks/useKeyboardResize';
import {useAppSelector} from '../../hooks/useStore';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {spacing} from '../../theme/tokens';
import {CodeForm} from './components/CodeForm';
import {EmailForm} from './components/EmailForm';

const CARD_OVERLAP = 40;

export function SignInScreen(): ReactElement {
  const {t} = useTranslation(['signIn', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const signOutReason = useAppSelector(state => state.session.signOutReason);
  const scrollView = useRef<ScrollView>(null);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  // The form is at the end of the content.
  const handleLayout = useKeyboardResize(() => scrollView.current?.scrollToEnd());

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.statusBar, {height: insets.top}]} />
      <ScrollView
        ref={scrollView}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
        contentContainerStyle={[styles.content, {paddingBottom: insets.bottom}]}>
        <View style={styles.hero}>
          <Logo />
          <Text role="heading" variant="title" color="onPrimary" style={styles.appName}>
            {t('common:appName')}
          </Text>
          <Text color="onPrimarySecondary" isCentered>
            {t('tagline')}
          </Text>
        </View>
        <View style={styles.body}>
          <Card style={styles.card}>
            {!isCodeSent && signOutReason && signOutReason !== 'signed_out' && (
              <Banner message={t(`signOutReason.${signOutReason}`)} />
            )}
            {isCodeSent ? (
              <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
            ) : (
              <EmailForm
                initialEmail={email}
                onCodeSent={recipient => {
                  setEmail(recipient);
                  setIsCodeSent(true);
                }}
              />
            )}
          </Card>
          {!isCodeSent && (
            <Text variant="secondary" isCentered style={styles.note}>
              {t('newUser')}
            </Text>
          )}
          <View style={styles.links}>
            <LegalLinks />
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  statusBar: {backgroundColor: colors.header},
  content: {flexGrow: 1},
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: CARD_OVERLAP + spacing.lg,
    backgroundColor: colors.header,
  },
  appName: {marginTop: spacing.md, fontSize: 32, lineHeight: 40},
  body: {flexGrow: 1, marginTop: -CARD_OVERLAP, paddingHorizontal: spacing.lg},
  card: {padding: 20},
  note: {marginTop: spacing.lg},
  links: {paddingVertical: spacing.md},
}));
