import { act, renderHookAsync, waitFor } from '@testing-library/react-native';
import { useDraft } from '../../../src/hooks/useDraft.js';
import { usePagedList } from '../../../src/hooks/usePagedList.js';
import { useResource } from '../../../src/hooks/useResource.js';
import { useSession } from '../../../src/hooks/useSession.js';
import { useWrite } from '../../../src/hooks/useWrite.js';
import { StoreProvider } from '../../../src/store/StoreProvider.jsx';
import { buildAnswer } from '../../stand-in/answers.js';
import { createDeviceAdapters, storeSession } from '../../stand-in/device.js';
import { createStandIn } from '../../stand-in/standIn.js';

let standIn;
let platform;

beforeEach(async () => {
  standIn = createStandIn();
  platform = createDeviceAdapters(standIn);
  await storeSession(platform, standIn.createSession());
});

async function renderStoreHook(useHook, initialProps) {
  const wrapper = ({ children }) => <StoreProvider platform={platform}>{children}</StoreProvider>;
  const view = await renderHookAsync(useHook, { wrapper, initialProps });
  await waitFor(() => expect(view.result.current).not.toBeNull());
  return view;
}

describe('useWrite', () => {
  async function postTwice(firstAnswer) {
    const answers = [firstAnswer, buildAnswer({})];
    const { result } = await renderStoreHook(useWrite);
    platform.network.intercept(({ path }, forward) =>
      path === '/couriers' ? answers.shift() : forward(),
    );
    while (answers.length > 0) {
      await act(() => Promise.allSettled([result.current.post('/couriers', { name: 'Swift' })]));
    }
    const writes = platform.network.requests.filter(({ path }) => path === '/couriers');
    return new Set(writes.map(({ body }) => body.uuid));
  }

  test('repeats the uuid of a write that got no answer', async () => {
    expect((await postTwice(null)).size).toBe(1);
  });

  test('uses a new uuid after an answer', async () => {
    expect((await postTwice(buildAnswer({}))).size).toBe(2);
  });

  test('refetches what is on screen', async () => {
    const warehouse = { name: 'North' };
    standIn.stubRoute('GET /warehouse', () => buildAnswer(warehouse));
    standIn.stubRoute('PATCH /warehouse', ({ body }) =>
      buildAnswer(Object.assign(warehouse, body)),
    );
    const { result } = await renderStoreHook(() => ({
      ...useResource('/warehouse'),
      ...useWrite(),
    }));
    await waitFor(() => expect(result.current.data?.name).toBe('North'));
    await act(() => result.current.patch('/warehouse', { name: 'South' }));
    await waitFor(() => expect(result.current.data.name).toBe('South'));
  });
});

describe('usePagedList', () => {
  async function renderItemList() {
    standIn.stubRoute('GET /items', ({ params }) =>
      buildAnswer(params.cursor ? { data: ['B'], next: null } : { data: ['A'], next: 'page-2' }),
    );
    const view = await renderStoreHook(({ path, q }) => usePagedList(path, { q }), {
      path: '/items',
    });
    await waitFor(() => expect(view.result.current.rows).toEqual(['A']));
    return view;
  }

  const stallNetwork = () => platform.network.intercept(() => new Promise(() => {}));

  test('appends the next page', async () => {
    const { result } = await renderItemList();
    await act(async () => result.current.loadMore());
    await waitFor(() => expect(result.current).toMatchObject({ rows: ['A', 'B'], hasMore: false }));
  });

  test('keeps the rows while a new search loads', async () => {
    const { result, rerenderAsync } = await renderItemList();
    stallNetwork();
    await rerenderAsync({ path: '/items', q: 'mug' });
    expect(result.current).toMatchObject({ rows: ['A'], isLoading: false });
  });

  test('never shows the rows of another list', async () => {
    const { result, rerenderAsync } = await renderItemList();
    stallNetwork();
    await rerenderAsync({ path: '/locations' });
    expect(result.current).toMatchObject({ rows: [], isLoading: true });
  });
});

test("useDraft keeps one person's draft from the next person", async () => {
  const { result } = await renderStoreHook(() => ({
    draft: useDraft('note', ''),
    ...useSession(),
  }));
  await act(async () => result.current.draft[1]('Dented box'));
  await act(() => result.current.signIn(standIn.createSession(standIn.addUser())));
  expect(result.current.draft[0]).toBe('');
  await act(() => result.current.signIn(standIn.createSession()));
  expect(result.current.draft[0]).toBe('Dented box');
});
