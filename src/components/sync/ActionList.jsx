import { TASK_TYPE_LABELS } from '@shelfhand/domain/vocabulary.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/useDates.js';
import { Button } from '../Button.jsx';
import { Row } from '../Row.jsx';
import { Stack } from '../Stack.jsx';
import { TaskTypeIcon } from '../TaskTypeIcon.jsx';
import { Text } from '../Text.jsx';

const PAGE_SIZE = 30;

function ActionRow({ action: { taskType, ref, description, message, createdAt } }) {
  const dates = useDates();
  return (
    <Row role="listitem" gap="md" align="flex-start">
      <TaskTypeIcon type={taskType} size={40} />
      <View style={styles.body}>
        <Text weight="semibold">{description}</Text>
        <Text variant="secondary">
          {TASK_TYPE_LABELS[taskType]} · {ref} · {dates.formatTime(createdAt)}
        </Text>
        {message ? (
          <Text variant="secondary" color="bad">
            {message}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}

/** Queued or rejected actions in plain words, the latest first. */
export function ActionList({ actions }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <Stack role="list">
        {actions
          .slice(-visibleCount)
          .reverse()
          .map(action => (
            <ActionRow key={action.id} action={action} />
          ))}
      </Stack>
      {actions.length > visibleCount && (
        <Button
          variant="link"
          label="Show earlier"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
