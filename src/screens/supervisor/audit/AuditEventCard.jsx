import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card.jsx';
import { IconTile } from '../../../components/IconTile.jsx';
import { Row } from '../../../components/Row.jsx';
import { Text } from '../../../components/Text.jsx';
import { useDates } from '../../../hooks/useDates.js';

const ICONS_BY_CATEGORY = {
  access: { icon: KeyRound, tone: 'neutral' },
  people: { icon: Users, tone: 'pack' },
  master_data: { icon: Database, tone: 'putaway' },
  orders: { icon: FileText, tone: 'info' },
  stock: { icon: ClipboardList, tone: 'count' },
  transfer: { icon: ArrowDownUp, tone: 'warning' },
  other: { icon: ScrollText, tone: 'neutral' },
};

const ICONS_BY_ACTION = {
  'session.refused': { icon: ShieldAlert, tone: 'bad' },
  'session.revoked': { icon: ShieldAlert, tone: 'warning' },
};

export function AuditEventCard({ event }) {
  const { formatTime } = useDates();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile
          size={40}
          {...(ICONS_BY_ACTION[event.action] ?? ICONS_BY_CATEGORY[event.category])}
        />
        <View style={styles.text}>
          <Text weight="semibold">{event.summary}</Text>
          <Text variant="secondary">
            {event.actorName} · {formatTime(event.createdAt)}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
