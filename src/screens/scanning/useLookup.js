import { getCodeKey, getScanText } from '@shelfhand/domain/barcodes/codeKeys.js';
import { resolveCode } from '@shelfhand/domain/barcodes/resolveCode.js';
import { useFindCode } from '../../hooks/useFindCode.js';
import { useMyWork } from '../../hooks/useMyWork.js';
import { useResource } from '../../hooks/useResource.js';

/** Builds as much of the server's answer as the phone's catalogue and tasks can give, or null. */
function buildLocalAnswer(code, findCode, myTasks) {
  const entry = resolveCode(code, findCode);
  const orderRef = entry ? entry.orderRef : code;
  const tasks = myTasks.filter(task => orderRef && getCodeKey(task.ref) === getCodeKey(orderRef));
  if (entry) {
    return { result: 'ok', ...entry, tasks };
  }
  return tasks.some(task => task.type !== 'count') ? { result: 'ok', kind: 'order', tasks } : null;
}

/** `answer` is the phone's own at once, and the server's when it arrives. */
export function useLookup(code) {
  const findCode = useFindCode();
  const { tasks } = useMyWork();
  const isReadable = getScanText(code) !== '';
  const { data, ...resource } = useResource(isReadable ? '/lookup' : null, { code });
  if (!isReadable) {
    return { answer: { result: 'unknown' } };
  }
  const localAnswer = buildLocalAnswer(code, findCode, tasks);
  return { ...resource, answer: data ? { ...localAnswer, ...data } : localAnswer };
}
