import { Component, type ReactNode } from 'react';
import { useServices } from '../../context/AppContext';

/** Shows the ad provider's banner. It takes no space when that is empty or fails. */
export function AdSlot() {
  const { Banner } = useServices().ads;
  return (
    <AdErrorBoundary>
      <Banner />
    </AdErrorBoundary>
  );
}

class AdErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? null : this.props.children;
  }
}
