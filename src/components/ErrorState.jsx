import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { EmptyState } from './EmptyState.jsx';
import { Notice } from './Notice.jsx';

const isUnreachable = error => error.status === 0;

/** Stands in for content that could not be loaded. */
export function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      drawing={isUnreachable(error) ? 'offline' : 'error'}
      title={isUnreachable(error) ? 'No connection' : 'This could not be loaded'}
      message={error.message}
      action={onRetry && { label: 'Try again', icon: RefreshCw, onPress: () => onRetry() }}
    />
  );
}

/** Marks content that is still shown after its refresh failed. */
export function StaleDataNotice({ error, onRetry, style }) {
  return (
    <Notice
      tone="warning"
      icon={isUnreachable(error) ? WifiOff : undefined}
      action={onRetry && { label: 'Try again', onPress: () => onRetry() }}
      style={style}
    >
      {isUnreachable(error) ? 'No connection.' : error.message} This may be out of date.
    </Notice>
  );
}
