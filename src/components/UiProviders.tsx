import type {ReactElement, ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {i18n} from '../i18n/i18n';
import {createThemedStyles} from '../theme/createThemedStyles';
import {ThemeProvider, type Appearance} from '../theme/ThemeProvider';
import {ActionMenuProvider} from './ActionMenu';
import {ConfirmProvider} from './ConfirmDialog';
import {ErrorBoundary} from './ErrorBoundary';
import {OverlayHost, OverlayProvider} from './Overlay';
import {ToastProvider} from './Toast';

interface UiProvidersProps {
  appearance: Appearance;
  children: ReactNode;
}

/** Sheets render here, so the store and platform providers must enclose it. */
export function UiProviders({appearance, children}: UiProvidersProps): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider appearance={appearance}>
        <RootView>
          <ErrorBoundary>
            <ToastProvider>
              <OverlayProvider>
                <ConfirmProvider>
                  <ActionMenuProvider>
                    <OverlayHost>{children}</OverlayHost>
                  </ActionMenuProvider>
                </ConfirmProvider>
              </OverlayProvider>
            </ToastProvider>
          </ErrorBoundary>
        </RootView>
      </ThemeProvider>
    </I18nextProvider>
  );
}

function RootView({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SafeAreaView edges={['left', 'right']} style={styles.root}>
          {children}
        </SafeAreaView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  root: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
}));
