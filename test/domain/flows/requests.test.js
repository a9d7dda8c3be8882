import {
  buildActionRequest,
  isWorkRequest,
  parseActionRequest,
} from '@shelfhand/domain/flows/requests.js';

const TASK = { id: 'task', asOf: 7 };

test('a request parses back to its task and action', () => {
  const action = { type: 'quantity', uuid: 'action', lineId: 'line', qty: 3 };
  const request = buildActionRequest(TASK, action, { result: 'ok' }, '2027-01-07T10:00:00Z');
  expect(parseActionRequest(request)).toMatchObject({
    taskId: 'task',
    action: { ...action, asOf: 7, deviceResult: 'ok' },
  });
});

test.each([
  ['pick', 'item', 'ok', true],
  ['pick', 'item', 'wrong', false],
  ['pick', 'location', 'ok', false],
  ['putaway', 'item', 'ok', false],
  ['putaway', 'location', 'ok', true],
])(
  'on a %s, a scan of kind %s with result %s records work: %s',
  (taskType, kind, result, expected) => {
    const request = buildActionRequest(TASK, { type: 'scan', code: 'X' }, { result, kind });
    expect(isWorkRequest(request, taskType)).toBe(expected);
  },
);
