import { useNavigation } from '@react-navigation/native';
import { IMPORT_KINDS } from '@shelfhand/domain/imports.js';
import FileUp from 'lucide-react-native/icons/file-up';
import { Button } from '../../../components/Button.jsx';
import { Footer } from '../../../components/Footer.jsx';
import { PageHeader } from '../../../components/PageHeader.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ImportDone } from './ImportDone.jsx';
import { ImportFaults } from './ImportFaults.jsx';
import { ImportGuide } from './ImportGuide.jsx';
import { formatChangeCount, formatLargeCount, IMPORT_VIEWS } from './importKinds.js';
import { ImportPreview } from './ImportPreview.jsx';
import { ImportProgress } from './ImportProgress.jsx';
import { isRetryable } from './useImport.js';

/** Returns the body of the page, and the props of its footer buttons, for the state of `run`. */
function getStep(kind, run, navigation) {
  const { answer, error, progress, request } = run;
  const cancel = { label: 'Cancel', variant: 'outline', onPress: run.clearFile };
  const choose = { label: 'Choose file', onPress: run.chooseFile };
  if (progress) {
    return { body: <ImportProgress progress={progress} isDryRun={request.dryRun} /> };
  }
  if (error) {
    const retry = { label: 'Try again', onPress: run.retryRequest };
    return {
      body: <ImportFaults error={error} onChooseDecimalMark={run.chooseDecimalMark} />,
      buttons: [cancel, isRetryable(error) ? retry : choose],
    };
  }
  if (!answer) {
    return { body: <ImportGuide kind={kind} />, buttons: [{ ...choose, icon: FileUp }] };
  }
  if (answer.dryRun) {
    const changeCount = answer.createdCount + answer.updatedCount;
    const confirm = { label: 'Import', onPress: run.confirmImport };
    return {
      body: <ImportPreview answer={answer} subject={formatChangeCount(kind, answer)} />,
      buttons: [cancel, changeCount > 0 ? confirm : choose],
    };
  }
  const view = {
    label: 'View',
    onPress: () => navigation.navigate(...IMPORT_VIEWS[kind].destination),
  };
  return {
    body: <ImportDone kind={kind} answer={answer} />,
    buttons: [{ ...cancel, label: 'Import more' }, view],
  };
}

/** `run` is the result of useImport. */
export function ImportPage({ kind, run }) {
  const { body, buttons } = getStep(kind, run, useNavigation());
  const rowCount = run.answer?.rowCount;
  const header = (
    <PageHeader
      title={`Import ${IMPORT_KINDS[kind].label.toLowerCase()}`}
      bandLeft={run.request?.file.name ?? 'From a CSV or Excel file'}
      bandRight={rowCount && formatLargeCount(rowCount, 'row')}
    />
  );
  const footer = buttons && (
    <Footer>
      {buttons.map(button => (
        <Button key={button.label} {...button} />
      ))}
    </Footer>
  );
  // The key starts each step scrolled to its top.
  return (
    <Screen key={run.request?.uuid} header={header} footer={footer} width="page">
      {body}
    </Screen>
  );
}
