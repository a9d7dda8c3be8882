import { PROBLEM_REASON_LABELS } from '@shelfhand/domain/vocabulary.js';
import { useMemo, useState } from 'react';
import { SelectField } from '../../../components/SelectField.jsx';
import { getLineLocation } from '../lines/lineLocation.js';
import { ReasonSheet } from './ReasonSheet.jsx';

const REASON_OPTIONS = Object.entries(PROBLEM_REASON_LABELS).map(([value, label]) => ({
  value,
  label,
}));
const WHOLE_TASK = 'task';

function listLineOptions(task) {
  const lineOptions = task.lines.map(line => {
    const { name, sku } = task.items[line.itemId];
    const description = [getLineLocation(task, line)?.code, sku].filter(Boolean).join(' · ');
    return { value: line.id, label: name, description };
  });
  return [{ value: WHOLE_TASK, label: 'The task as a whole' }, ...lineOptions];
}

export function ProblemSheet({ flow, onLabelUnreadable }) {
  const { task, prompt } = flow;
  const [subject, setSubject] = useState(prompt.line?.id ?? WHOLE_TASK);
  const lineOptions = useMemo(() => listLineOptions(task), [task]);

  function reportProblem({ reason, note }) {
    const lineId = subject === WHOLE_TASK ? undefined : subject;
    flow.performAction({ type: 'problem', lineId, reason, note: note || undefined });
    if (reason === 'label_unreadable') {
      onLabelUnreadable();
    }
  }

  return (
    <ReasonSheet
      flow={flow}
      draftField="problem"
      title="Report a problem"
      question="What is wrong?"
      options={REASON_OPTIONS}
      submitLabel="Send report"
      onSubmit={reportProblem}
    >
      {task.lines.length > 0 && (
        <SelectField label="About" options={lineOptions} value={subject} onChange={setSubject} />
      )}
    </ReasonSheet>
  );
}
