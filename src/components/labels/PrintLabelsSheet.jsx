import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDownload } from '../../hooks/useDownload.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useSettings } from '../../hooks/useSettings.js';
import { Button } from '../Button.jsx';
import { Notice } from '../Notice.jsx';
import { Row } from '../Row.jsx';
import { Sheet } from '../Sheet.jsx';
import { Text } from '../Text.jsx';
import { TextField } from '../TextField.jsx';
import { describeLabelStock, INITIAL_TEXTS, LABEL_KINDS, listLabelFields } from './labelForm.js';
import { PaperPicker } from './PaperPicker.jsx';

/** The device's label paper. A manifest prints on the sheet size that was chosen last. */
function useLabelPaper() {
  const [{ labelPaper = 'a4', sheetPaper }, updateSettings] = useSettings();
  const setPaper = paper =>
    updateSettings({ labelPaper: paper, sheetPaper: paper === 'thermal' ? sheetPaper : paper });
  return [labelPaper, setPaper];
}

function OpenSheet({ request: { kind, ...subject }, onClose }) {
  const hasLargeText = useHasLargeText();
  const { openPdf } = useDownload();
  const [paper, setPaper] = useLabelPaper();
  const [texts, setTexts] = useState(INITIAL_TEXTS);
  const [status, setStatus] = useState({});
  const { title } = LABEL_KINDS[kind];
  const fields = listLabelFields(kind, paper, texts);
  const values = Object.fromEntries(fields.map(field => [field.name, field.value]));
  const subjectCount = subject.ids?.length ?? subject.parcelCount ?? values.count ?? 1;

  // The sheet stays open afterwards: on iOS, closing it would also dismiss the viewer above it.
  async function printLabels() {
    setStatus({ isPending: true });
    const data = { ...subject, ...values, paper };
    const fileName = `${title.toLowerCase().split(' ').join('-')}.pdf`;
    try {
      await openPdf({ method: 'post', url: `/labels/${kind}`, data }, fileName);
      setStatus({ isPrinted: true });
    } catch (error) {
      setStatus({ error });
    }
  }

  const footer = (
    <>
      <Button label={status.isPrinted ? 'Done' : 'Cancel'} variant="outline" onPress={onClose} />
      <Button
        label="Print"
        icon={Printer}
        loading={status.isPending}
        disabled={fields.some(field => field.error)}
        onPress={printLabels}
      />
    </>
  );

  return (
    <Sheet
      visible
      opensSystemDialog
      title={title}
      onClose={onClose}
      notice={status.error && <Notice tone="bad">{status.error.message}</Notice>}
      footer={footer}
    >
      <PaperPicker
        kind={kind}
        value={paper}
        onChange={setPaper}
        startIndex={(values.startPosition ?? 1) - 1}
        labelCount={subjectCount * (values.copies ?? 1)}
      />
      <Text variant="secondary">{describeLabelStock(kind, paper)}</Text>
      <Row gap="md" align="flex-start" wrap>
        {fields.map(field => (
          <TextField
            key={field.name}
            label={field.label}
            value={field.text}
            error={field.error}
            onChangeText={text => setTexts({ ...texts, [field.name]: text })}
            inputMode="numeric"
            selectTextOnFocus
            style={hasLargeText ? styles.fullWidthField : styles.field}
          />
        ))}
      </Row>
    </Sheet>
  );
}

/** `request` is `{kind}` and the fields that name the subject in POST /labels/{kind}. */
export function PrintLabelsSheet({ visible, request, onClose }) {
  return visible && request ? <OpenSheet request={request} onClose={onClose} /> : null;
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 130 },
  fullWidthField: { width: '100%' },
});
