import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button.jsx';

/** Skips the current line. With no other line open, the operator can only leave the task. */
export function SkipButton({ flow }) {
  const navigation = useNavigation();
  const { line, nextLine, lineBlocker } = flow.prompt;
  const variant = lineBlocker ? 'primary' : 'outline';
  return nextLine ? (
    <Button
      variant={variant}
      label="Skip for now"
      onPress={() => flow.performAction({ type: 'skip', lineId: line.id })}
    />
  ) : (
    <Button variant={variant} label="Do it later" onPress={() => navigation.navigate('MyTasks')} />
  );
}
