import { fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../../src/components/Button.jsx';
import { ConfirmDialog } from '../../../src/components/ConfirmDialog.jsx';
import { ErrorBoundary } from '../../../src/components/ErrorBoundary.jsx';
import { List } from '../../../src/components/List.jsx';
import { SearchSheet } from '../../../src/components/SearchSheet.jsx';
import { Sheet } from '../../../src/components/Sheet.jsx';
import { Text } from '../../../src/components/Text.jsx';
import { showToast } from '../../../src/components/toast.jsx';
import { createStandIn } from '../../stand-in/standIn.js';
import { fillField, pressButton, pressControl } from '../support/interactions.js';
import { renderComponent } from '../support/renderApp.jsx';

function CancelTaskDialog({ onConfirm }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <ConfirmDialog
      visible={isOpen}
      title="Cancel this task?"
      confirmLabel="Cancel task"
      onConfirm={onConfirm}
      onClose={() => setIsOpen(false)}
    />
  );
}

test.each(['disabled', 'loading'])('a %s Button ignores presses', async state => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Pack" onPress={onPress} {...{ [state]: true }} />);
  await pressButton('Pack');
  expect(onPress).not.toHaveBeenCalled();
});

test("Android's Back button closes a Sheet", async () => {
  const platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
  const onClose = jest.fn();
  await renderComponent(<Sheet visible title="All lines" onClose={onClose} />);
  await fireEventAsync(screen.getByText('All lines'), 'requestClose');
  platformOverride.restore();
  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('ConfirmDialog', () => {
  test('stays open and shows the message when onConfirm rejects', async () => {
    await renderComponent(
      <CancelTaskDialog onConfirm={() => Promise.reject(new Error('It has started.'))} />,
    );
    await pressButton('Cancel task');
    expect(screen.getByText('It has started.')).toBeOnTheScreen();
  });

  test('leaves a toast on screen after it closes', async () => {
    await renderComponent(<CancelTaskDialog onConfirm={() => showToast('Task cancelled')} />);
    await pressButton('Cancel task');
    expect(screen.queryByText('Cancel this task?')).not.toBeOnTheScreen();
    expect(screen.getByText('Task cancelled')).toBeOnTheScreen();
  });
});

describe('List', () => {
  const offlineError = { status: 0, message: "Can't reach the server." };
  const renderList = source =>
    renderComponent(
      <List
        source={source}
        renderRow={row => <Text>{row.id}</Text>}
        empty={{ title: 'No orders' }}
      />,
    );

  test('shows the empty state when there are no rows', async () => {
    await renderList({ rows: [] });
    expect(screen.getByText('No orders')).toBeOnTheScreen();
  });

  test('does not claim to be empty while loading', async () => {
    await renderList({ rows: [], isLoading: true });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('No orders')).not.toBeOnTheScreen();
  });

  test('offers a retry when the first load fails', async () => {
    const refetch = jest.fn();
    await renderList({ rows: [], error: offlineError, refetch });
    await pressButton('Try again');
    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('keeps its rows and marks them as stale when a refresh fails', async () => {
    await renderList({ rows: [{ id: 'SO-1' }], error: offlineError });
    expect(screen.getByText('SO-1')).toBeOnTheScreen();
    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
  });
});

test('SearchSheet selects a row that the server found', async () => {
  const standIn = createStandIn();
  const mug = { id: 'mug', name: 'Stoneware mug' };
  standIn.stubRoute('GET /items', ({ params }) => ({
    status: 200,
    body: { data: params.q === 'mug' ? [mug] : [], next: null },
  }));
  const onSelect = jest.fn();
  await renderComponent(
    <SearchSheet
      visible
      title="Item"
      path="/items"
      toOption={item => ({ value: item.id, label: item.name })}
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
    { standIn, user: standIn.operator },
  );
  await fillField('Search', ' mug ');
  await pressControl('radio', mug.name);
  expect(onSelect).toHaveBeenCalledWith(mug);
});

test('ErrorBoundary renders its children again after a restart', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FaultyScreen() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  await renderComponent(
    <ErrorBoundary onRestart={() => (shouldThrow = false)}>
      <FaultyScreen />
    </ErrorBoundary>,
  );
  await pressButton('Reopen Shelfhand');
  consoleError.mockRestore();
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
