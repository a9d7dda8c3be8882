import { TASK_TYPE_LABELS } from '@shelfhand/domain/vocabulary.js';
import { OPERATOR, SUPERVISOR } from '../demo/people.js';
import { LabelButton } from './LabelButton.jsx';
import { groupTaskLabels, SAMPLE_LABELS } from './labelGroups.js';

const OPERATOR_STEPS = [
  ['Sign in', `Click ${OPERATOR.displayName}, who has a task of every type waiting.`],
  ['Start a task', 'Open the one at the top of My Tasks and tap Start.'],
  ['Scan', 'Its labels appear here. Click one to scan it, and try a wrong one too.'],
];

const SUPERVISOR_STEPS = [
  ['Hand out work', 'Assign what is waiting on the board, or release an order.'],
  ['Review a count', 'Counts shows what was counted against what was expected.'],
  ['Trace a figure', 'More, then Stock, lists every movement and reservation.'],
  ['Start from nothing', 'Switch to South Annex, an empty warehouse, at the top of the board.'],
];

function Heading({ title, children }) {
  return (
    <header>
      <h2 className="title">{title}</h2>
      <p>{children}</p>
    </header>
  );
}

function Steps({ steps, currentIndex }) {
  return (
    <ol className="steps">
      {steps.map(([title, text], index) => (
        <li key={title} className="card" aria-current={index === currentIndex && 'step'}>
          <span>
            <strong>{title}</strong>
            <small>{text}</small>
          </span>
        </li>
      ))}
    </ol>
  );
}

function LabelGrid({ title, labels, onScan }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div className="label-grid">
        {labels.map((label, index) => (
          <LabelButton key={index} label={label} onScan={onScan} />
        ))}
      </div>
    </section>
  );
}

function TaskLabels({ task, tasks, isListening, onScan }) {
  const { next, wrong, all } = groupTaskLabels(task, tasks);
  return (
    <>
      <Heading title={`${TASK_TYPE_LABELS[task.type]} · ${task.ref}`}>
        Click a label to scan it.
      </Heading>
      <section aria-label="Scan next">
        <h2>Scan next</h2>
        <div className="next-label">
          {next && isListening ? (
            <LabelButton label={next} onScan={onScan} />
          ) : (
            <p>Nothing to scan now. Carry on in the app.</p>
          )}
        </div>
      </section>
      {isListening && (
        <>
          <LabelGrid title="Try a wrong one" labels={wrong} onScan={onScan} />
          <LabelGrid title="Everything on this task" labels={all} onScan={onScan} />
        </>
      )}
    </>
  );
}

/** Shows labels while the app takes scans, and otherwise what to do next. */
export function Labels({ email, tasks = [], openTaskId, isListening, onScan }) {
  const task = tasks.find(({ id, status }) => id === openTaskId && status === 'in_progress');
  const samples = isListening && (
    <LabelGrid title="Labels to try" labels={SAMPLE_LABELS} onScan={onScan} />
  );
  if (task) {
    return <TaskLabels task={task} tasks={tasks} isListening={isListening} onScan={onScan} />;
  }
  if (email === SUPERVISOR.email) {
    return (
      <>
        <Heading title="Run the floor">On the phone, or with Wide screen on.</Heading>
        {samples || <Steps steps={SUPERVISOR_STEPS} />}
      </>
    );
  }
  return (
    <>
      <Heading title="Your first pick">No camera or scanner needed.</Heading>
      <Steps steps={OPERATOR_STEPS} currentIndex={email ? 1 : 0} />
      {samples}
    </>
  );
}
