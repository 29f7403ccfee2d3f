import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/States';

const Crashed = ({ onRetry, onBack }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bandage-outline"
      title={t('common.crashed.title')}
      message={t('common.crashed.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    >
      {onBack && <Button variant="text" label={t('common.back')} onPress={onBack} />}
    </EmptyState>
  );
};

/** Orders and the queue live outside React, so a screen that crashes loses nothing. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ crashed: false })} onBack={this.props.onBack} />;
  }
}
