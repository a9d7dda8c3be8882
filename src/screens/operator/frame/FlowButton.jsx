import { memo } from 'react';
import { Button } from '../../../components/Button.jsx';
import { useStableCallback } from './useStableCallback.js';

const MemoizedButton = memo(Button);

/** A button that a scan does not re-render. With a `blocker` it is disabled and says why. */
export function FlowButton({ label, blocker, onPress, ...props }) {
  const text = blocker ? `${label} · ${blocker[0].toLowerCase()}${blocker.slice(1)}` : label;
  const handlePress = useStableCallback(onPress);
  return (
    <MemoizedButton label={text} disabled={Boolean(blocker)} onPress={handlePress} {...props} />
  );
}
