import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText.js';
import { radius, spacing } from '../theme/index.js';
import { Badge } from './Badge.jsx';
import { Button } from './Button.jsx';
import { Card } from './Card.jsx';
import { IconTile } from './IconTile.jsx';
import { ProgressBar } from './ProgressBar.jsx';
import { Row } from './Row.jsx';
import { SelectionMark } from './SelectionMark.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** A list row. A boolean `checked` makes it a checkbox; `action` is a second, separate target. */
export function RecordCard({
  icon,
  tone,
  title,
  subtitle,
  badge,
  action,
  progress,
  selected,
  checked,
  trailing,
  style,
  children,
  ...props
}) {
  const hasLargeText = useHasLargeText();
  const isCheckbox = typeof checked === 'boolean';
  const Body = props.onPress ? Touchable : View;
  return (
    <Card padded={false} selected={selected || checked} style={[styles.card, style]}>
      <Body
        {...(isCheckbox && { role: 'checkbox', 'aria-checked': checked })}
        {...props}
        style={[styles.body, action && styles.bodyBesideAction]}
      >
        <Row gap="md">
          {isCheckbox && <SelectionMark checked={checked} />}
          {icon && !hasLargeText && <IconTile icon={icon} tone={tone} />}
          <View style={styles.summary}>
            <View style={styles.titleRow}>
              <Text variant="subtitle" numberOfLines={hasLargeText ? 6 : 3} style={styles.title}>
                {title}
              </Text>
              {badge && <Badge {...badge} />}
            </View>
            {subtitle ? (
              <Text variant="secondary" numberOfLines={hasLargeText ? 8 : 4}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing}
        </Row>
        {progress && <ProgressBar value={progress.done} total={progress.total} />}
        {children}
      </Body>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  body: { flex: 1, gap: 10, padding: 14, borderRadius: radius.card },
  bodyBesideAction: { paddingRight: 0 },
  summary: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  action: { paddingRight: 14 },
});
