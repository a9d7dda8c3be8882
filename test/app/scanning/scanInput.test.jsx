import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState } from 'react-native';
import { ScanInput } from '../../../src/components/scanning/ScanInput.jsx';
import { ScanSheet } from '../../../src/components/scanning/ScanSheet.jsx';
import { Button } from '../../../src/components/Button.jsx';
import { Sheet } from '../../../src/components/Sheet.jsx';
import { TextField } from '../../../src/components/TextField.jsx';
import { createStandIn } from '../../stand-in/standIn.js';
import { fillField, pressButton } from '../support/interactions.js';
import { renderComponent } from '../support/renderApp.jsx';

let platform;
let onScan;

async function renderScanInput({ settings, sibling } = {}) {
  const standIn = createStandIn();
  onScan = jest.fn(({ code }) => ({ result: code === 'BAD' ? 'wrong' : 'ok' }));
  const element = (
    <>
      <ScanInput onScan={onScan} />
      {sibling}
    </>
  );
  ({ platform } = await renderComponent(element, { standIn, user: standIn.operator, settings }));
}

function showLabelToCamera(code) {
  const frame = {
    width: 100,
    height: 100,
    symbols: [{ code, left: 40, top: 40, right: 60, bottom: 60 }],
  };
  act(() => platform.getCameraProps().onFrame(frame));
  act(() => platform.getCameraProps().onFrame(frame));
}

function reportCameraStatus(status) {
  act(() => platform.getCameraProps().onStatus(status));
}

const listScans = () => onScan.mock.calls.flat();
const queryTypeButton = () => screen.queryByRole('button', { name: 'Type the code' });

describe('sources', () => {
  test('camera and keyboard scanner both work in camera mode', async () => {
    await renderScanInput();
    showLabelToCamera('A-1');
    platform.scanCode('MUG');
    expect(listScans()).toEqual([
      { code: 'A-1', source: 'camera' },
      { code: 'MUG', source: 'scanner' },
    ]);
  });

  test("the scanner's prefix is left out of the code", async () => {
    await renderScanInput({ settings: { scannerPrefix: '~' } });
    platform.scanCode('~A~1');
    expect(listScans()).toMatchObject([{ code: 'A~1' }]);
  });

  test('a sheet stops the camera but not the keyboard scanner', async () => {
    await renderScanInput({ sibling: <Sheet visible title="Reason" onClose={() => {}} /> });
    showLabelToCamera('A-1');
    platform.scanCode('MUG');
    expect(listScans()).toEqual([{ code: 'MUG', source: 'scanner' }]);
  });

  test('a scan sheet takes one code from the input below it', async () => {
    const onCode = jest.fn();
    function ScanButton() {
      const [isOpen, setIsOpen] = useState(false);
      return (
        <>
          <Button label="Scan" onPress={() => setIsOpen(true)} />
          <ScanSheet visible={isOpen} onCode={onCode} onClose={() => setIsOpen(false)} />
        </>
      );
    }
    await renderScanInput({ sibling: <ScanButton /> });
    await pressButton('Scan');
    platform.scanCode('FIRST');
    platform.scanCode('SECOND');
    expect(onCode.mock.calls).toEqual([['FIRST']]);
    expect(listScans()).toMatchObject([{ code: 'SECOND' }]);
  });
});

describe('feedback', () => {
  test('a refusal vibrates longer and sounds different', async () => {
    await renderScanInput();
    ['MUG', 'BAD'].forEach(code => platform.scanCode(code));
    expect(platform.haptics.vibrate.mock.calls).toEqual([[60], [500]]);
    expect(platform.sound.play.mock.calls).toEqual([['good'], ['bad']]);
  });

  test('there is none when both are turned off', async () => {
    await renderScanInput({ settings: { vibration: false, sound: false } });
    platform.scanCode('BAD');
    expect(platform.haptics.vibrate).not.toHaveBeenCalled();
    expect(platform.sound.play).not.toHaveBeenCalled();
  });
});

describe('manual entry', () => {
  test('failed scans that are not consecutive do not offer it', async () => {
    await renderScanInput();
    ['BAD', 'MUG', 'BAD'].forEach(code => platform.scanCode(code));
    expect(queryTypeButton()).not.toBeOnTheScreen();
  });

  test('two failed scans allow one typed code', async () => {
    await renderScanInput();
    ['BAD', 'BAD'].forEach(code => platform.scanCode(code));
    await pressButton('Type the code');
    await fillField('Code', ' MUG ');
    await pressButton('Check code');
    expect(onScan).toHaveBeenLastCalledWith({ code: 'MUG', source: 'manual' });
    expect(queryTypeButton()).not.toBeOnTheScreen();
  });

  test.each(['denied', 'unavailable'])('a camera that is %s offers it at once', async state => {
    await renderScanInput();
    reportCameraStatus({ state });
    expect(queryTypeButton()).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('it stays closed in scanner mode', async () => {
    await renderScanInput({ settings: { scanMode: 'scanner' } });
    expect(platform.getCameraProps).toThrow('No Camera');
  });

  test('it closes when paused', async () => {
    await renderScanInput();
    await pressButton('Pause the camera');
    expect(platform.getCameraProps).toThrow('No Camera');
  });

  test('a label still in view after a pause is not counted again', async () => {
    await renderScanInput();
    showLabelToCamera('MUG');
    await pressButton('Pause the camera');
    await pressButton(/Tap to resume/);
    showLabelToCamera('MUG');
    expect(onScan).toHaveBeenCalledTimes(1);
  });

  test('it closes in the background', async () => {
    await renderScanInput();
    const { currentState } = AppState;
    AppState.currentState = 'background';
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );
    expect(platform.getCameraProps).toThrow('No Camera');
    AppState.currentState = currentState;
  });

  test('the torch button turns the torch on', async () => {
    await renderScanInput();
    reportCameraStatus({ state: 'ready', hasTorch: true });
    await pressButton('Turn the torch on');
    expect(platform.getCameraProps().isTorchOn).toBe(true);
  });
});

describe('a focused field on a phone', () => {
  let onSubmit;
  let clock;

  function NoteField({ initialText }) {
    const [text, setText] = useState(initialText);
    return (
      <TextField label="Note" value={text} onChangeText={setText} onSubmitEditing={onSubmit} />
    );
  }

  /** Changes the field's text to each of `texts`, then fires `lastEvent`, all `intervalMs` apart. */
  async function editField({ initialText, texts, intervalMs = 5, lastEvent = 'submitEditing' }) {
    onSubmit = jest.fn();
    await renderScanInput({ sibling: <NoteField initialText={initialText} /> });
    let time = Date.now();
    clock = jest.spyOn(Date, 'now').mockImplementation(() => time);
    for (const text of texts) {
      fireEvent.changeText(screen.getByLabelText('Note'), text);
      time += intervalMs;
    }
    fireEvent(screen.getByLabelText('Note'), lastEvent);
  }

  afterEach(() => clock.mockRestore());

  test.each([
    ['key by key', { texts: ['12C', '12C7'] }],
    ['before the text', { texts: ['C12', 'C712'] }],
    ['over selected text', { texts: ['C', 'C7'] }],
    ['all at once', { texts: ['12C7'] }],
    ['with a Tab suffix', { texts: ['12C', '12C7'], lastEvent: 'blur' }],
  ])('a code sent %s is a scan and leaves the text as it was', async (_, edit) => {
    await editField({ initialText: '12', ...edit });
    expect(listScans()).toEqual([{ code: 'C7', source: 'scanner' }]);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('12');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test.each([
    ['typing', { initialText: '', texts: ['1', '12'], intervalMs: 120 }],
    ['an autocorrection', { initialText: 'Jhon', texts: ['John'] }],
  ])('%s is submitted as text', async (_, edit) => {
    await editField(edit);
    expect(onScan).not.toHaveBeenCalled();
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });
});
