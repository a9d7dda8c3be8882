import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { VerdictBanner } from '../../../src/components/scanning/VerdictBanner.jsx';
import { createUnknownVerdict } from '../../../src/scanning/verdicts.js';

const createRefusal = () => ({ ...createUnknownVerdict(), hint: 'Scan B-04-2.' });

test('the same refusal twice is announced twice, with its hint', () => {
  render(<VerdictBanner verdict={createRefusal()} />);
  screen.rerender(<VerdictBanner verdict={createRefusal()} />);
  const expected = ['Unknown code. Code not recognised. Scan B-04-2.'];
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([expected, expected]);
});

test('a refusal offers no undo', () => {
  render(<VerdictBanner verdict={createRefusal()} onUndo={() => {}} />);
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});
