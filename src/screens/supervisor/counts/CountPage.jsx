import { useNavigation } from '@react-navigation/native';
import { COUNT_STATUS_LABELS } from '@shelfhand/domain/vocabulary.js';
import Ban from 'lucide-react-native/icons/ban';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { Footer } from '../../../components/Footer.jsx';
import { MenuGroup } from '../../../components/MenuGroup.jsx';
import { MenuRow } from '../../../components/MenuRow.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { useResource } from '../../../hooks/useResource.js';
import { RecordLoader, RecordScreen, RecordTabs } from '../common/RecordScreen.jsx';
import { joinParts } from '../common/text.js';
import { CountDialog } from './CountDialog.jsx';
import { CountLineCard } from './CountLineCard.jsx';
import { describeCountResult, getCountLineKey, listDifferingLines } from './countText.js';
import { HeldPicksNotice } from './HeldPicksNotice.jsx';

const MIN_LINES_FOR_TABS = 6;

const NO_LINES = {
  drawing: 'shelf',
  message: 'These locations hold no stock. Anything found there adds a line.',
};

function StatusNotice({ count }) {
  const dates = useDates();
  if (count.closedAt) {
    const isApproved = count.status === 'approved';
    return (
      <Notice
        tone={isApproved ? 'good' : 'neutral'}
        title={`${COUNT_STATUS_LABELS[count.status]} by ${count.closedByName}`}
      >
        {`${dates.formatDateTime(count.closedAt)}. Stock was ${isApproved ? 'set to these figures' : 'left unchanged'} and unfrozen.`}
      </Notice>
    );
  }
  const subject =
    count.lines.length > 1 ? `These ${count.lines.length} lines stay` : 'This stock stays';
  return (
    <Notice
      icon={Snowflake}
    >{`${subject} frozen until you approve. All other stock keeps moving.`}</Notice>
  );
}

function CountFooter({ count, onOpenDialog }) {
  if (count.status === 'review') {
    return (
      <Footer>
        <Button label="Recount" variant="outline" onPress={() => onOpenDialog('recount')} />
        <Button label="Approve" onPress={() => onOpenDialog('approve')} />
      </Footer>
    );
  }
  return (
    <Footer note="You can review this count once it is submitted.">
      <Button label="Cancel count" variant="dangerOutline" onPress={() => onOpenDialog('cancel')} />
      <Button
        label={count.assigneeId ? 'Reassign' : 'Assign'}
        onPress={() => onOpenDialog('assign')}
      />
    </Footer>
  );
}

function CountView({ resource, count }) {
  const navigation = useNavigation();
  const [tab, setTab] = useState('all');
  const [dialog, setDialog] = useState(null);
  const differingLines = listDifferingLines(count);
  const hasTabs = count.lines.length >= MIN_LINES_FOR_TABS && differingLines.length > 0;
  const isSubmitted = count.status === 'review' || count.status === 'approved';
  const tabs = [
    { value: 'all', label: 'All lines', count: count.lines.length },
    { value: 'differing', label: 'Differences', count: differingLines.length },
  ];
  const menu = (
    <MenuGroup>
      <MenuRow
        icon={ScanBarcode}
        label="Task and scans"
        onPress={() => navigation.navigate('BoardTask', { taskId: count.taskId })}
      />
      {count.status === 'review' && (
        <MenuRow icon={Ban} tone="bad" label="Cancel count" onPress={() => setDialog('cancel')} />
      )}
    </MenuGroup>
  );

  return (
    <>
      <RecordScreen
        resource={resource}
        title={joinParts(isSubmitted ? 'Count Review' : 'Count', count.ref)}
        bandLeft={joinParts(`Round ${count.round}`, count.assigneeName ?? 'Unassigned')}
        bandRight={isSubmitted ? describeCountResult(count) : COUNT_STATUS_LABELS[count.status]}
        listFooter={menu}
        footer={!count.closedAt && <CountFooter count={count} onOpenDialog={setDialog} />}
        rows={hasTabs && tab === 'differing' ? differingLines : count.lines}
        getKey={getCountLineKey}
        renderRow={line => <CountLineCard line={line} earlierRounds={count.earlierRounds} />}
        empty={NO_LINES}
      >
        <StatusNotice count={count} />
        <HeldPicksNotice heldPicks={count.heldPicks} />
        {hasTabs && <RecordTabs options={tabs} value={tab} onChange={setTab} />}
      </RecordScreen>
      <CountDialog name={dialog} count={count} onClose={() => setDialog(null)} />
    </>
  );
}

export function CountPage({ countId }) {
  const resource = useResource(`/counts/${countId}`);
  return (
    <RecordLoader resource={resource} title="Count">
      {count => <CountView resource={resource} count={count} />}
    </RecordLoader>
  );
}

export function CountReviewScreen({ route }) {
  return <CountPage countId={route.params.countId} />;
}
