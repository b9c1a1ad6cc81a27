import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CrashReporter } from '@/services/crash/crashReporter';

import { Button } from './Button';
import { MessageView } from './MessageView';
import { Screen } from './Screen';

function CrashScreen({ onReset }: { onReset: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.crash.action')} onPress={onReset} />}>
      <MessageView
        icon="bug-outline"
        color="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </Screen>
  );
}

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** The store lives outside this boundary, so a crash and the way back keep every session. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error) {
    this.props.crashReporter.reportError(error, 'render');
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onReset={() => this.setState({ hasCrashed: false })} />;
  }
}
