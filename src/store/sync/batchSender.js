import { MAX_NOTE_LENGTH, MAX_SYNC_ACTIONS } from '@shelfhand/domain/limits.js';
import { ApiError } from '../../api/ApiError.js';
import { splitIntoChunks } from './chunks.js';

const MIN_BATCH_SIZE_AFTER_TIMEOUT = 20;
const OUTCOMES_PER_DISPATCH = 10;
const MAX_SOLO_REFUSALS = 3;
const BAD_REQUEST_STATUSES = [400, 413, 422];
const UNSENDABLE_MESSAGE = 'The phone could not send this action. Your supervisor has been told.';

function isRetryable({ status }) {
  return status >= 500 || status === 429 || status === 401;
}

function buildOutcome({ status, body }) {
  return status < 400 ? { isAccepted: true } : { isAccepted: false, error: body.error };
}

/** Takes the place of an action that the server will not even read, to tell the supervisor. */
function buildProblemReport({ id, taskId, description }) {
  const note = `The phone could not send: ${description}`.slice(0, MAX_NOTE_LENGTH);
  return { endpoint: `/tasks/${taskId}/problem`, body: { uuid: id, reason: 'other', note } };
}

/**
 * Returns `sendBatch()`, which posts the head of `journal`'s queue to /sync and records what became
 * of each action. It rejects with ApiError if any of them has to be sent again.
 */
export function createBatchSender({ request, journal }) {
  let batchSize = MAX_SYNC_ACTIONS;
  let soloRefusalCount = 0;

  /** Smaller batches get through a slow link, and single out an action that spoils its batch. */
  function adjustBatchSize(error, sentCount) {
    const halfSize = Math.ceil(sentCount / 2);
    if (BAD_REQUEST_STATUSES.includes(error.status)) {
      batchSize = halfSize;
      soloRefusalCount += sentCount === 1 ? 1 : 0;
    } else if (error.code === 'timeout') {
      batchSize = Math.min(batchSize, Math.max(halfSize, MIN_BATCH_SIZE_AFTER_TIMEOUT));
    }
  }

  async function postBatch(batch) {
    const isUnsendable = soloRefusalCount >= MAX_SOLO_REFUSALS && batch[0].attempts > 0;
    const actions = batch.map(
      isUnsendable ? buildProblemReport : ({ endpoint, body }) => ({ endpoint, body }),
    );
    const { results } = await request(
      { method: 'post', url: '/sync', data: { actions } },
      'results',
    );
    batchSize = Math.min(batchSize * 2, MAX_SYNC_ACTIONS);
    soloRefusalCount = 0;
    return isUnsendable
      ? [{ status: 422, body: { error: { message: UNSENDABLE_MESSAGE } } }]
      : results;
  }

  /** Each outcome costs a step, so a long batch is recorded in parts that let a scan in between. */
  async function recordOutcomes(actions) {
    for (const [index, chunk] of splitIntoChunks(actions, OUTCOMES_PER_DISPATCH).entries()) {
      if (index > 0) {
        await new Promise(resolve => setTimeout(resolve, 0));
      }
      journal.recordOutcomes(chunk);
    }
  }

  return async function sendBatch() {
    const batch = journal.getQueue().slice(0, batchSize);
    const results = await postBatch(batch).catch(error => {
      adjustBatchSize(error, batch.length);
      if (error.status > 0) {
        journal.recordFailedAttempt(batch);
      }
      throw error;
    });
    const retryIndex = results.findIndex(isRetryable);
    const answers = retryIndex === -1 ? results : results.slice(0, retryIndex);
    await recordOutcomes(
      answers.map((result, index) => ({ ...batch[index], outcome: buildOutcome(result) })),
    );
    if (retryIndex !== -1) {
      journal.recordFailedAttempt(batch.slice(retryIndex));
      throw new ApiError(results[retryIndex].status, results[retryIndex].body.error);
    }
  };
}
