import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { EmptyState } from '../EmptyState';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError: () => void;
  /** Called when the rider leaves the recovery screen, before the children mount again. */
  onReset: () => void;
}

/** Replaces children that throw while rendering with a recovery screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  handleReset = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    return this.state.hasError ? (
      <RecoveryScreen onReset={this.handleReset} />
    ) : (
      this.props.children
    );
  }
}

function RecoveryScreen({ onReset }: { onReset: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        title={t('common.crash.title')}
        body={t('common.crash.body')}
        action={{ label: t('common.goHome'), onPress: onReset }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: 2 * spacing.xxl,
  },
}));
