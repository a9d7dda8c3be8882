import { Button } from '../../../components/Button.jsx';

/** A primary button that, while there is a `blocker`, is disabled and says what is missing. */
export function MainButton({ label, blocker, onPress }) {
  const text = blocker ? `${label} · ${blocker[0].toLowerCase()}${blocker.slice(1)}` : label;
  return <Button label={text} disabled={Boolean(blocker)} onPress={() => onPress()} />;
}
