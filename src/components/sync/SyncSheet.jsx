import { formatCount } from '@shelfhand/domain/messages.js';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { selectSyncState } from '../../store/connection.js';
import { useRuntime } from '../../store/runtimeContext.js';
import { Button } from '../Button.jsx';
import { Notice } from '../Notice.jsx';
import { Section } from '../Section.jsx';
import { Sheet } from '../Sheet.jsx';
import { Text } from '../Text.jsx';
import { ActionList } from './ActionList.jsx';

const NOTICES = {
  synced: {
    tone: 'good',
    icon: CloudCheck,
    title: 'Everything is sent',
    children: 'Your tasks are on this phone, so you can work without a signal.',
  },
  syncing: {
    tone: 'info',
    icon: CloudUpload,
    title: 'Sending your work',
    children: 'You can carry on while it goes.',
  },
  offline: {
    tone: 'warning',
    icon: WifiOff,
    title: 'No connection',
    children: 'Carry on. Your work is saved on this phone and is sent when the signal is back.',
  },
  retrying: {
    tone: 'warning',
    icon: CloudAlert,
    title: 'The server is busy',
    children: 'Carry on. Your work is saved on this phone, and the app keeps trying.',
  },
  storageFailed: {
    tone: 'bad',
    title: "This phone can't save",
    children:
      'Work that is not sent yet is lost if the app closes. Stay where there is a signal, and free some space on the phone.',
  },
};

function OpenSyncSheet({ onClose }) {
  const { dismissRejections } = useRuntime();
  const { otherQueuedCount, syncNow } = useSyncStatus();
  const reportedState = useSelector(selectSyncState);
  const queue = useSelector(state => state.work.queue);
  const rejections = useSelector(state => state.work.rejections);
  const [isTrying, setIsTrying] = useState(false);
  const syncState = reportedState === 'synced' && queue.length > 0 ? 'syncing' : reportedState;
  const workActions = queue.filter(action => action.isWork);
  const otherStepCount = queue.length - workActions.length;

  async function handleTry() {
    setIsTrying(true);
    await syncNow();
    setIsTrying(false);
  }

  const label = syncState === 'synced' ? 'Refresh' : 'Try now';
  return (
    <Sheet
      visible
      title="Sync"
      onClose={onClose}
      footer={<Button label={label} icon={RefreshCw} loading={isTrying} onPress={handleTry} />}
    >
      <Notice {...NOTICES[syncState]} />
      {rejections.length > 0 && (
        <Section title="Not accepted" action={{ label: 'Clear', onPress: dismissRejections }}>
          <ActionList actions={rejections} />
        </Section>
      )}
      {workActions.length > 0 && (
        <Section title={`Waiting to send (${workActions.length})`}>
          <ActionList actions={workActions} />
        </Section>
      )}
      {otherStepCount > 0 && (
        <Text variant="secondary">
          Also waiting: {formatCount(otherStepCount, 'step')} with no quantity, such as a location
          scan.
        </Text>
      )}
      {otherQueuedCount > 0 && (
        <Text variant="secondary">
          Also waiting: {formatCount(otherQueuedCount, 'action')} from another warehouse.
        </Text>
      )}
    </Sheet>
  );
}

/** Lists what is waiting to be sent and what the server did not accept. */
export function SyncSheet({ visible, onClose }) {
  return visible ? <OpenSyncSheet onClose={onClose} /> : null;
}
