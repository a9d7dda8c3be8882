import LogOut from 'lucide-react-native/icons/log-out';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { LabelValue } from '../../components/LabelValue.jsx';
import { RecordCard } from '../../components/RecordCard.jsx';
import { Row } from '../../components/Row.jsx';
import { useDates } from '../../hooks/useDates.js';

const DESKTOP_NAME = / on (Windows|macOS|Linux|Chrome OS)$/;
const METHOD_LABELS = { code: 'E-mail code', passkey: 'Passkey' };

/** The current session has no button here: Profile's Sign out warns about queued work first. */
export function SessionCard({ session, onSignOut }) {
  const { formatDateTime } = useDates();
  const { deviceName, isCurrent } = session;
  return (
    <RecordCard
      icon={DESKTOP_NAME.test(deviceName) ? Monitor : Smartphone}
      tone={isCurrent ? 'good' : 'neutral'}
      title={deviceName}
      subtitle={`${METHOD_LABELS[session.method]} · ${formatDateTime(session.createdAt)}`}
      badge={isCurrent ? { label: 'This device', tone: 'good' } : undefined}
    >
      <Row align="flex-start">
        <LabelValue
          label="Last active"
          value={isCurrent ? 'Now' : formatDateTime(session.lastSeenAt)}
          style={styles.column}
        />
        <LabelValue label="Ends" value={formatDateTime(session.expiresAt)} style={styles.column} />
      </Row>
      {!isCurrent && (
        <Button
          compact
          variant="outline"
          icon={LogOut}
          label="Sign out"
          aria-label={`Sign out ${deviceName}`}
          onPress={onSignOut}
        />
      )}
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
