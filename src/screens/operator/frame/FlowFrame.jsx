import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScanInput } from '../../../components/scanning/ScanInput.jsx';
import { VerdictBanner } from '../../../components/scanning/VerdictBanner.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { showToast } from '../../../components/toast.jsx';
import { spacing } from '../../../theme/index.js';
import { TaskHeader } from '../TaskHeader.jsx';
import { formatTaskTitle } from '../taskText.js';
import { Deferred } from './Deferred.jsx';
import { FlowConflicts } from './FlowConflicts.jsx';
import { FlowSheets } from './FlowSheets.jsx';
import { GuardedFooter } from './GuardedFooter.jsx';
import { useIsCompact } from './useIsCompact.js';
import { useStepScroll } from './useStepScroll.js';

const SCAN_AREA_WINDOW_SHARE = 0.28;
const MAX_SCAN_AREA_HEIGHT = 212;

/** The height that a fixed viewfinder shares with the verdict, so that nothing below them moves. */
function useScanAreaHeight() {
  const { height } = useWindowDimensions();
  return Math.min(MAX_SCAN_AREA_HEIGHT, Math.round(height * SCAN_AREA_WINDOW_SHARE));
}

/**
 * The frame of all six flows: `steps` and `instruction`, then the viewfinder with the verdict,
 * then `children`. `viewfinder` is 'fill' (takes the free height), 'fixed' or 'hidden'.
 */
export function FlowFrame({
  flow,
  title = formatTaskTitle(flow.task),
  bandLeft = flow.task.partyName,
  bandRight,
  steps,
  instruction,
  viewfinder = 'fixed',
  verdictAction,
  onScan = flow.submitScan,
  buttons,
  children,
}) {
  const { task, prompt, verdict, sheet, openSheet, closeSheet } = flow;
  const isCompact = useIsCompact();
  const scanAreaHeight = useScanAreaHeight();
  const { scrollProps, onStepLayout, scrollToTop } = useStepScroll(prompt.step, verdict);
  const [isManualEntry, setIsManualEntry] = useState(false);
  const isHidden = viewfinder === 'hidden';
  const gapStyle = isCompact ? styles.compactGap : styles.gap;
  const growStyle = viewfinder === 'fill' && styles.grow;

  // A scan paints its verdict first and the rest of the screen in the next frame. Taps and typing
  // are not deferred, since the next one builds on the value that is shown.
  const isAfterScan = Boolean(verdict?.kind) && !sheet;

  const openProblemSheet = useCallback(() => {
    setIsManualEntry(false);
    openSheet('problem');
  }, [openSheet]);

  function handleScan(scan) {
    // A sheet would cover the verdict. What was chosen or noted in it stays in the task's draft.
    if (sheet) {
      closeSheet();
    }
    if (sheet?.type === 'amount' && sheet.scan.code !== scan.code) {
      showToast(`${sheet.item.name} not added: no amount was entered.`, 'warning');
    }
    const scanVerdict = onScan(scan);
    if (scanVerdict?.result === 'ok') {
      setIsManualEntry(false);
    }
    return scanVerdict;
  }

  return (
    <Screen
      scroll={false}
      header={
        <Deferred isEnabled={isAfterScan}>
          <TaskHeader
            title={title}
            bandLeft={bandLeft}
            bandRight={bandRight}
            onReportProblem={openProblemSheet}
          />
        </Deferred>
      }
      footer={
        <Deferred isEnabled={isAfterScan}>
          <GuardedFooter isGuarded={!isAfterScan} guardKey={`${prompt.step}/${prompt.line?.id}`}>
            {buttons}
          </GuardedFooter>
        </Deferred>
      }
    >
      <ScrollView
        {...scrollProps}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      >
        <View onLayout={onStepLayout} style={[gapStyle, growStyle]}>
          <FlowConflicts taskId={task.id} conflicts={task.conflicts} onShow={scrollToTop} />
          <Deferred isEnabled={isAfterScan}>
            {steps}
            {instruction}
          </Deferred>
          <View
            style={[gapStyle, growStyle, viewfinder === 'fixed' && { minHeight: scanAreaHeight }]}
          >
            <ScanInput
              onScan={handleScan}
              verdict={verdict}
              manualEntry={isManualEntry}
              paused={isHidden}
              style={isHidden ? styles.hidden : styles.viewfinder}
            />
            <VerdictBanner verdict={verdict} onUndo={flow.undoAction} action={verdictAction} />
          </View>
        </View>
        <Deferred isEnabled={isAfterScan}>
          <View style={[gapStyle, viewfinder !== 'fill' && styles.rows]}>{children}</View>
        </Deferred>
      </ScrollView>
      {sheet && <FlowSheets flow={flow} onLabelUnreadable={() => setIsManualEntry(!isHidden)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  compactContent: { paddingVertical: spacing.sm },
  gap: { gap: 10 },
  compactGap: { gap: spacing.sm },
  rows: { marginTop: 10 },
  grow: { flexGrow: 1 },
  viewfinder: { flexGrow: 1, flexShrink: 0, flexBasis: 72, height: 72 },
  hidden: { display: 'none' },
});
