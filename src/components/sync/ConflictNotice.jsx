import { NEEDS_SUPERVISOR } from '@shelfhand/domain/messages.js';
import { TASK_TYPE_LABELS } from '@shelfhand/domain/vocabulary.js';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Notice } from '../Notice.jsx';
import { Text } from '../Text.jsx';

/** Why the server refused work that the phone had accepted, and what to put back. */
export function ConflictNotice({ conflict, showTask = false, ...props }) {
  return (
    <Notice tone="warning" title={NEEDS_SUPERVISOR} role="alert" {...props}>
      {showTask && (
        <Text variant="label" color="warning">
          {TASK_TYPE_LABELS[conflict.taskType]} · {conflict.ref}
        </Text>
      )}
      <Text color="warning">{conflict.message}</Text>
      {conflict.instructions.map((instruction, index) => (
        <Text key={index} weight="semibold" style={styles.instruction}>
          {instruction}
        </Text>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({ instruction: { marginTop: spacing.xs } });
