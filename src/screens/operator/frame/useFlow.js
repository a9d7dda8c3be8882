import { useNavigation } from '@react-navigation/native';
import { findAmountRequest, getPrompt } from '@shelfhand/domain/flows/prompt.js';
import { useCallback, useMemo, useState } from 'react';
import { useVerdictFeedback } from '../../../components/scanning/useVerdictFeedback.js';
import { useFindCode } from '../../../hooks/useFindCode.js';
import { useTask } from '../../../hooks/useTask.js';
import { useTaskActions } from '../../../hooks/useTaskActions.js';
import { useTaskDraft } from './useTaskDraft.js';

/** After a restart, shows the last undoable action again, so that it is not repeated in doubt. */
function restoreOutcome({ id: taskId, cursor: { undo } }) {
  return {
    taskId,
    undoUuid: undo?.uuid,
    verdict: undo ? { result: 'ok', message: undo.message } : null,
  };
}

/** Performs actions and keeps the last one with its verdict. A handover acts on several tasks. */
function useLastAction(task) {
  const { getTask, performAction } = useTaskActions();
  const [outcome, setOutcome] = useState(() => restoreOutcome(task));
  const currentUndoUuid = useTask(outcome.taskId)?.cursor.undo?.uuid;

  const judgeAction = useCallback(
    (action, { taskId = task.id, canUndo = true } = {}) => {
      const undoBefore = getTask(taskId)?.cursor.undo;
      const { verdict } = performAction(taskId, action);
      const undo = getTask(taskId)?.cursor.undo;
      const undoUuid = canUndo && undo?.uuid !== undoBefore?.uuid ? undo?.uuid : undefined;
      setOutcome({ taskId, action, verdict, undoUuid });
      return verdict;
    },
    [getTask, performAction, task.id],
  );

  // The server dropped the action, so its good verdict no longer holds.
  const isRevoked = Boolean(outcome.undoUuid) && outcome.undoUuid !== currentUndoUuid;
  return [isRevoked ? { verdict: null } : outcome, judgeAction];
}

/** The state and commands that all flows share. `sheet` is `{type, …}` or null. */
export function useFlow(task) {
  const navigation = useNavigation();
  const findCode = useFindCode();
  const playFeedback = useVerdictFeedback();
  const { getTask } = useTaskActions();
  const [outcome, judgeAction] = useLastAction(task);
  const [sheet, setSheet] = useTaskDraft(task.id, 'sheet', null);
  const prompt = useMemo(() => getPrompt(task), [task]);

  const openSheet = useCallback((type, fields) => setSheet({ type, ...fields }), [setSheet]);
  const closeSheet = useCallback(() => setSheet(null), [setSheet]);
  const openKeypad = useCallback(lineId => openSheet('quantity', { lineId }), [openSheet]);

  /** Performs a tapped action. ScanInput plays the feedback only for the scans that it delivers. */
  const performAction = useCallback(
    (action, options) => {
      const verdict = judgeAction(action, options);
      if (verdict.result !== 'ok' || action.type === 'scan') {
        playFeedback(verdict);
      }
      return verdict;
    },
    [judgeAction, playFeedback],
  );
  const setQuantity = useCallback(
    (lineId, qty) => performAction({ type: 'quantity', lineId, qty }),
    [performAction],
  );

  /** Returns the scan's verdict, or nothing while a measured item waits for its amount. */
  function submitScan(scan, options) {
    const request = !scan.kind && findAmountRequest(getTask(task.id) ?? task, scan.code, findCode);
    if (request) {
      openSheet('amount', { scan, ...request });
      return undefined;
    }
    return judgeAction({ type: 'scan', ...scan }, options);
  }

  /** Finishes `taskIds` and opens the done screen. Returns false if all were refused. */
  function finishTasks(fields, taskIds = [task.id]) {
    const verdicts = taskIds.map(taskId =>
      performAction({ type: 'finish', ...fields }, { taskId }),
    );
    const finishedIds = taskIds.filter((_taskId, index) => verdicts[index].result === 'ok');
    if (finishedIds.length === 0) {
      return false;
    }
    navigation.replace('TaskDone', { taskId: finishedIds[0], taskIds: finishedIds });
    return true;
  }

  function undoAction() {
    performAction({ type: 'undo', targetUuid: outcome.undoUuid }, { taskId: outcome.taskId });
  }

  return {
    task,
    prompt,
    verdict: outcome.verdict,
    lastAction: outcome.action,
    undoAction: outcome.undoUuid ? undoAction : undefined,
    sheet,
    openSheet,
    closeSheet,
    openKeypad,
    performAction,
    setQuantity,
    submitScan,
    finishTasks,
  };
}
