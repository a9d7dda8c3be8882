// A summary is {title, message, figures: [{label, value, color?}]}.
import { getPrompt } from '@shelfhand/domain/flows/prompt.js';
import { listVariances } from '@shelfhand/domain/flows/receive.js';
import { formatCount } from '@shelfhand/domain/messages.js';
import { formatQuantity, sumQuantities } from '@shelfhand/domain/quantities.js';

function countLines(task, status) {
  return task.lines.filter(line => line.status === status).length;
}

function hasGoods(task) {
  return task.lines.some(line => line.qtyDone > 0);
}

function createExceptionFigure(label, value) {
  return { label, value, color: value > 0 ? 'warning' : undefined };
}

function listParcelFigures(parcels) {
  const weightKg = sumQuantities(parcels.map(parcel => parcel.weightKg));
  return [
    { label: 'Parcels', value: parcels.length },
    { label: 'Weight', value: formatQuantity(weightKg, 'kg') },
  ];
}

function summariseReceive([task]) {
  const overCount = listVariances(task).filter(({ variance }) => variance > 0).length;
  return {
    title: `${task.ref} received`,
    message: hasGoods(task)
      ? 'The goods are in staging, ready to be put away.'
      : 'Nothing came, so there is nothing to put away.',
    figures: [
      { label: 'Lines', value: task.lines.length },
      createExceptionFigure('Lines short', countLines(task, 'short')),
      createExceptionFigure('Lines over', overCount),
    ],
  };
}

function summarisePutaway([task]) {
  const placedLines = task.lines.filter(line => line.status === 'done');
  return {
    title: `${task.ref} put away`,
    message: hasGoods(task)
      ? 'The goods are on their shelves and can be sold.'
      : 'Nothing was placed. Your supervisor will see what was missing.',
    figures: [
      { label: 'Lines placed', value: placedLines.length },
      createExceptionFigure('Overrides', placedLines.filter(line => line.reason).length),
      createExceptionFigure('Lines short', countLines(task, 'short')),
    ],
  };
}

function summarisePick([task]) {
  return {
    title: `${task.ref} picked`,
    message: hasGoods(task)
      ? `Take tote ${getPrompt(task).toteCode} to packing.`
      : 'Nothing was picked. Your supervisor will see what was short.',
    figures: [
      { label: 'Lines', value: task.lines.length },
      { label: 'In full', value: countLines(task, 'done') },
      createExceptionFigure('Lines short', countLines(task, 'short')),
    ],
  };
}

function summarisePack([task]) {
  return {
    title: `${task.ref} packed`,
    message: 'Label each parcel and take it to dispatch.',
    figures: [
      { label: 'Lines', value: task.lines.length },
      ...listParcelFigures(task.details.parcels),
    ],
  };
}

function summariseHandover(tasks, couriers) {
  const [{ ref, details }] = tasks;
  const courier = couriers.find(({ id }) => id === details.courierId);
  return {
    title: `${tasks.length === 1 ? ref : formatCount(tasks.length, 'order')} handed over`,
    message: `Taken by ${details.receiverName} for ${courier?.name ?? 'the courier'}.`,
    figures: [
      { label: 'Orders', value: tasks.length },
      ...listParcelFigures(tasks.flatMap(task => task.details.parcels)),
    ],
  };
}

function summariseCount([task]) {
  return {
    title: `${task.ref} counted`,
    message: 'Your figures go to your supervisor for review.',
    figures: [
      { label: 'Locations', value: task.details.locationIds.length },
      { label: 'Lines counted', value: task.lines.length },
    ],
  };
}

const SUMMARISERS = {
  receive: summariseReceive,
  putaway: summarisePutaway,
  pick: summarisePick,
  pack: summarisePack,
  handover: summariseHandover,
  count: summariseCount,
};

/** `tasks` is one finished task, or all the tasks of one handover. */
export function summariseTasks(tasks, couriers) {
  return SUMMARISERS[tasks[0].type](tasks, couriers);
}

/** Prefers the same order's next task, whose goods are in hand, unless another is more urgent. */
export function chooseNextTask(openTasks, finishedTask) {
  const [firstTask] = openTasks;
  return (
    openTasks.find(
      task => task.sourceId === finishedTask.sourceId && task.priority === firstTask.priority,
    ) ?? firstTask
  );
}
