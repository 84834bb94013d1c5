import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../components/buttons/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { api } from '../services/api';
import { FullScreenMessage } from './FullScreenMessage';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function restartApp() {
    // A cached response may be what caused the error.
    dispatch(api.util.resetApiState());
    onRestart();
  }

  return (
    <FullScreenMessage footer={<Button label={t('shell.crash.restart')} onPress={restartApp} />}>
      <EmptyState
        illustration="error"
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
      />
    </FullScreenMessage>
  );
}

export class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
