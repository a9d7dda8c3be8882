import { z } from 'zod';
import { MAX_COUNT_LINES } from '../limits.js';
import { idSchema } from './fields.js';
import { taskOptionsSchema } from './tasks.js';

const idListSchema = z.array(idSchema).max(MAX_COUNT_LINES).default([]);

export const countScopeSchema = z.object({ itemIds: idListSchema, locationIds: idListSchema });

export const newCountSchema = countScopeSchema.extend(taskOptionsSchema.shape);
