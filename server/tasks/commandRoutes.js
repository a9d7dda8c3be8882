import {
  assignmentSchema,
  bulkAssignmentSchema,
  newTaskSchema,
  taskScheduleSchema,
} from '@shelfhand/domain/schemas/tasks.js';
import { defineCommand } from '../http/commands.js';
import { pageQuerySchema } from '../http/paging.js';
import { assignTask, assignTasks, rescheduleTask } from './assignment.js';
import { cancelTask } from './cancellation.js';
import { createTaskFromSource, listTaskSources } from './sources.js';
import { getTask, getWork } from './work.js';

export const taskCommandRoutes = [
  {
    method: 'get',
    path: '/work',
    summary: "Get the caller's tasks, with all that a phone needs to work offline",
    access: 'member',
    handle: ({ db, actor }) => getWork(db, actor),
  },
  {
    method: 'get',
    path: '/tasks/:id',
    summary: 'Get a task',
    access: 'member',
    handle: ({ db, actor, params }) => getTask(db, actor, params.id),
  },
  {
    method: 'get',
    path: '/task-sources',
    summary: 'List the orders for which a task of one type can be created',
    access: 'supervisor',
    query: pageQuerySchema.extend({ type: newTaskSchema.shape.type }),
    handle: ({ db, actor, query }) => listTaskSources(db, actor, query),
  },
  defineCommand({
    path: '/tasks',
    summary: 'Create a task for an order or a count',
    body: newTaskSchema,
    handle: async ({ db, actor, body }) =>
      getTask(db, actor, await createTaskFromSource(db, actor, body)),
  }),
  defineCommand({
    method: 'patch',
    path: '/tasks/:id',
    summary: "Change a task's priority or due time",
    body: taskScheduleSchema,
    async handle({ db, actor, params, body }) {
      await rescheduleTask(db, actor, params.id, body);
      return getTask(db, actor, params.id);
    },
  }),
  defineCommand({
    path: '/tasks/assign',
    summary: 'Assign several tasks',
    body: bulkAssignmentSchema,
    handle: ({ db, actor, body }) => assignTasks(db, actor, body),
  }),
  defineCommand({
    path: '/tasks/:id/assign',
    summary: 'Assign a task, or take it back with a null assignee',
    body: assignmentSchema,
    async handle({ db, actor, params, body }) {
      await assignTask(db, actor, params.id, body.assigneeId);
      return getTask(db, actor, params.id);
    },
  }),
  defineCommand({
    path: '/tasks/:id/cancel',
    summary: 'Cancel a task that has not been started',
    async handle({ db, actor, params }) {
      await cancelTask(db, actor, params.id);
      return getTask(db, actor, params.id);
    },
  }),
];
