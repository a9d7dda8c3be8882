import { StyleSheet } from 'react-native';
import { spacing } from '../theme/index.js';
import { Button } from './Button.jsx';
import { Row } from './Row.jsx';
import { Stack } from './Stack.jsx';
import { Text } from './Text.jsx';

export function Section({ title, action, style, children }) {
  return (
    <Stack style={[styles.section, style]}>
      <Row wrap>
        <Text role="heading" variant="strong" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="link" {...action} style={styles.action} />}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -spacing.md, marginHorizontal: -spacing.sm },
});
