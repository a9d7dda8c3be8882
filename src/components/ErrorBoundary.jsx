import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Component } from 'react';
import { BrandHeader } from './BrandHeader.jsx';
import { EmptyState } from './EmptyState.jsx';
import { Screen } from './Screen.jsx';

/** Replaces `children` with a recovery screen when rendering them throws. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  handleRestart = () => {
    this.props.onRestart?.();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen header={<BrandHeader />}>
        <EmptyState
          drawing="error"
          title="Something went wrong"
          message="Your scans are saved on this device. Reopen Shelfhand to carry on."
          action={{ label: 'Reopen Shelfhand', icon: RefreshCw, onPress: this.handleRestart }}
        />
      </Screen>
    );
  }
}
