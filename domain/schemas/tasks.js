import { z } from 'zod';
import { MAX_BULK_TASKS } from '../limits.js';
import { TASK_TYPES } from '../vocabulary.js';
import { dateTimeSchema, idSchema, prioritySchema } from './fields.js';

export const taskScheduleSchema = z.object({
  priority: prioritySchema.optional(),
  dueAt: dateTimeSchema.nullish(),
});

export const taskOptionsSchema = taskScheduleSchema.extend({ assigneeId: idSchema.nullish() });

export const releaseSchema = taskOptionsSchema.extend({ allowPartial: z.boolean().optional() });

export const newTaskSchema = releaseSchema.extend({ type: z.enum(TASK_TYPES), sourceId: idSchema });

export const assignmentSchema = z.object({ assigneeId: idSchema.nullable() });

export const bulkAssignmentSchema = assignmentSchema.extend({
  taskIds: z.array(idSchema).min(1, 'Choose a task.').max(MAX_BULK_TASKS),
});
