// The one way in which operator actions are applied. Consecutive actions on one task form a
// segment, and a segment is one transaction: lock and read once, step in memory, write in bulk.
import { withConnection } from '../db/connection.js';
import { getSqlState, getViolatedConstraint, isConnectionError } from '../db/errors.js';
import { retryOnDeadlock } from '../db/transaction.js';
import { HttpError } from '../http/errors.js';
import { judgeSegment } from './judge.js';
import { lockAndReadSegment } from './read.js';
import { writeSegment } from './write.js';

// Read-only standby, rollback, lack of resources, lock or statement timeout, and I/O errors.
const TRANSIENT_SQL_STATE = /^(25006|40|53|55|57|58)/;

function isTransientError(error) {
  return isConnectionError(error) || TRANSIENT_SQL_STATE.test(getSqlState(error) ?? '');
}

/** Drizzle's transaction would wait for BEGIN; on a pipelined client the reads follow at once. */
async function runSegmentTransaction(connection, actor, commands) {
  const client = connection.$client;
  try {
    const [, state] = await Promise.all([
      client.query('begin'),
      lockAndReadSegment(connection, actor, commands),
    ]);
    const result = judgeSegment(actor, state, commands);
    await writeSegment(connection, actor, state.task, result);
    await client.query('commit');
    return result.answers;
  } catch (error) {
    await client.query('rollback');
    throw error;
  }
}

/**
 * A transient error fails the request, which the phone then repeats. Any other error would block
 * the phone's queue for ever, so the action that causes it is isolated and refused.
 */
async function applySegment(context, commands) {
  const { db, actor, logger } = context;
  try {
    return await retryOnDeadlock(() =>
      withConnection(db, connection => runSegmentTransaction(connection, actor, commands)),
    );
  } catch (error) {
    if (getViolatedConstraint(error) === 'requests_pkey') {
      // Another request has committed one of these uuids since the read.
      return applySegment(context, commands);
    }
    const [command] = commands;
    if (isTransientError(error) || (commands.length === 1 && command.failure)) {
      throw error;
    }
    if (commands.length > 1) {
      return applySegments(
        context,
        commands.map(single => [single]),
      );
    }
    if (error instanceof HttpError) {
      return applySegment(context, [{ ...command, failure: error }]);
    }
    logger.error({ err: error, taskId: command.taskId }, 'operator action failed');
    return applySegment(context, [
      { ...command, failure: { message: 'The server could not save this step.' } },
    ]);
  }
}

async function applySegments(context, segments) {
  const answers = [];
  for (const commands of segments) {
    const isAnswered = commands[0].answer !== undefined;
    answers.push(
      ...(isAnswered
        ? commands.map(({ answer }) => answer)
        : await applySegment(context, commands)),
    );
  }
  return answers;
}

/**
 * Applies `commands` in order and returns one answer for each. A command is `{taskId, action}`,
 * with a `failure` if it must be refused, or `{answer}` if it was refused before reaching a task.
 */
export function applyActions(context, commands) {
  const segments = [];
  for (const command of commands) {
    const lastSegment = segments.at(-1);
    if (lastSegment && lastSegment[0].taskId === command.taskId) {
      lastSegment.push(command);
    } else {
      segments.push([command]);
    }
  }
  return applySegments(context, segments);
}
