import { useNavigation } from '@react-navigation/native';
import { FlowButton } from './FlowButton.jsx';

/** Skips the current line. With no other line open, the operator can only leave the task. */
export function SkipButton({ flow }) {
  const navigation = useNavigation();
  const { line, nextLine, lineBlocker } = flow.prompt;
  const variant = lineBlocker ? 'primary' : 'outline';
  return nextLine ? (
    <FlowButton
      variant={variant}
      label="Skip for now"
      onPress={() => flow.performAction({ type: 'skip', lineId: line.id })}
    />
  ) : (
    <FlowButton
      variant={variant}
      label="Do it later"
      onPress={() => navigation.navigate('MyTasks')}
    />
  );
}
