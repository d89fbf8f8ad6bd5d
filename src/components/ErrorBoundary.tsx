import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar} from 'react-native';
import {useContentStyle} from '../hooks/useContentStyle';
import {useTheme} from '../theme/ThemeProvider';
import {EmptyState} from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a subtree that threw while rendering with a screen that offers to mount it again. */
export class ErrorBoundary extends Component<{children: ReactNode}, ErrorBoundaryState> {
  override state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <CrashScreen onRetry={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}

function CrashScreen({onRetry}: {onRetry(): void}): ReactElement {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const contentStyle = useContentStyle();
  return (
    <ScrollView contentContainerStyle={contentStyle}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState
        illustration="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{label: t('retry'), onPress: onRetry}}
      />
    </ScrollView>
  );
}
