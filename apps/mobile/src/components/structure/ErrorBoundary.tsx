import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { reportError } from '../../services/crashReporting';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

type CrashScreenProps = { onRestart: () => void };

function CrashScreen({ onRestart }: CrashScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        illustration="error"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
      >
        <Button label={t('common.crash.action')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}

type ErrorBoundaryProps = { children: ReactNode };

type ErrorBoundaryState = { hasCrashed: boolean };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportError(error);
    // After a crash at launch, it would cover the crash screen.
    hideSplashScreen();
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
