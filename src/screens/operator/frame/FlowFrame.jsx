import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Footer } from '../../../components/Footer.jsx';
import { ScanInput } from '../../../components/scanning/ScanInput.jsx';
import { VerdictBanner } from '../../../components/scanning/VerdictBanner.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { showToast } from '../../../components/toast.jsx';
import { spacing } from '../../../theme/index.js';
import { TaskHeader } from '../TaskHeader.jsx';
import { formatTaskTitle } from '../taskText.js';
import { FlowConflicts } from './FlowConflicts.jsx';
import { FlowSheets } from './FlowSheets.jsx';
import { useIsCompact } from './useIsCompact.js';
import { useStepScroll } from './useStepScroll.js';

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
  const { task, verdict, sheet, openSheet, closeSheet } = flow;
  const isCompact = useIsCompact();
  const { scrollProps, onStepLayout, scrollToTop } = useStepScroll(flow.prompt.step, verdict);
  const [isManualEntry, setIsManualEntry] = useState(false);
  const isHidden = viewfinder === 'hidden';
  const gapStyle = isCompact ? styles.compactGap : styles.gap;
  const growStyle = viewfinder === 'fill' && styles.grow;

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
        <TaskHeader
          title={title}
          bandLeft={bandLeft}
          bandRight={bandRight}
          onReportProblem={openProblemSheet}
        />
      }
      footer={<Footer>{buttons}</Footer>}
    >
      <ScrollView
        {...scrollProps}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={[styles.content, isCompact && styles.compactContent, gapStyle]}
      >
        <View onLayout={onStepLayout} style={[gapStyle, growStyle]}>
          <FlowConflicts taskId={task.id} conflicts={task.conflicts} onShow={scrollToTop} />
          {steps}
          {instruction}
          <View
            style={[
              gapStyle,
              growStyle,
              viewfinder === 'fixed' && (isCompact ? styles.compactScanArea : styles.scanArea),
            ]}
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
        {children}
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
  grow: { flexGrow: 1 },
  // The verdict takes its height from the viewfinder, so nothing below the two moves.
  scanArea: { minHeight: 212 },
  compactScanArea: { minHeight: 184 },
  viewfinder: { flexGrow: 1, flexShrink: 0, flexBasis: 72, height: 72 },
  hidden: { display: 'none' },
});
