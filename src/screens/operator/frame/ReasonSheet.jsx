import { Sheet } from '../../../components/Sheet.jsx';
import { TextField } from '../../../components/TextField.jsx';
import { FlowButton } from './FlowButton.jsx';
import { ReasonChips } from './ReasonChips.jsx';
import { findNoteFault } from './reasons.js';
import { useTaskDraft } from './useTaskDraft.js';

const EMPTY_ANSWER = { reason: null, note: '' };

/** Asks for a reason chip and an optional note, which stay under `draftField` until submitted. */
export function ReasonSheet({
  flow,
  draftField,
  title,
  question = 'Why?',
  options,
  submitLabel,
  onSubmit,
  children,
}) {
  const [{ reason, note }, setAnswer] = useTaskDraft(flow.task.id, draftField, EMPTY_ANSWER);
  const noteFault = findNoteFault(note);

  function submitAnswer() {
    flow.closeSheet();
    setAnswer(undefined);
    onSubmit({ reason, note: note.trim() });
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={flow.closeSheet}
      footer={
        <FlowButton
          label={submitLabel}
          blocker={reason ? noteFault && 'Shorten the note' : 'Choose a reason'}
          onPress={submitAnswer}
        />
      }
    >
      {children}
      <ReasonChips
        label={question}
        options={options}
        value={reason}
        onChange={value => setAnswer({ reason: value, note })}
      />
      <TextField
        label="Note (optional)"
        value={note}
        error={noteFault}
        returnKeyType="done"
        onChangeText={text => setAnswer({ reason, note: text })}
      />
    </Sheet>
  );
}
