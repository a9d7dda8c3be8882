import User from 'lucide-react-native/icons/user';
import { RecordCard } from '../../../components/RecordCard.jsx';
import { Section } from '../../../components/Section.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { useNow } from '../../../hooks/useNow.js';
import { useResource } from '../../../hooks/useResource.js';
import { RecordLoader, RecordScreen } from '../common/RecordScreen.jsx';
import { describeWorkload } from './taskText.js';
import { FinishedWorkChart, RightFirstTimeCard } from './TodayCharts.jsx';

function WorkloadCard({ person }) {
  return (
    <RecordCard
      icon={User}
      title={person.displayName}
      subtitle={describeWorkload(person)}
      badge={person.inProgressCount > 0 && { label: 'Working', tone: 'info' }}
    />
  );
}

/** Today's finished work, scan accuracy and each operator's load. */
export function TodayScreen() {
  const dates = useDates();
  const now = useNow();
  const resource = useResource('/board');
  const operators = useResource('/workloads').data?.data ?? [];
  return (
    <RecordLoader resource={resource} title="Today">
      {summary => (
        <RecordScreen
          resource={resource}
          title="Today"
          bandLeft={dates.formatDay(now)}
          rows={operators}
          renderRow={person => <WorkloadCard person={person} />}
        >
          <FinishedWorkChart summary={summary} />
          <RightFirstTimeCard scans={summary.scansToday} />
          {operators.length > 0 && <Section title="Operators" />}
        </RecordScreen>
      )}
    </RecordLoader>
  );
}
