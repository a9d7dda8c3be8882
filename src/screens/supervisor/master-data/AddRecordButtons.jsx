import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Row } from '../../../components/Row.jsx';
import { shadows, spacing } from '../../../theme/index.js';
import { RackForm } from './RackForm.jsx';

/** The floating buttons of a list, with the forms that they open. */
export function AddRecordButtons({ kind, onRecordAdded, onRackAdded }) {
  const [openForm, setOpenForm] = useState(null);
  const closeForm = () => setOpenForm(null);
  return (
    <>
      <Row wrap justify="flex-end" style={styles.floating}>
        {kind.name === 'locations' && (
          <Button
            variant="outline"

            label="Add rack"
            onPress={() => setOpenForm('rack')}
            style={styles.button}
          />
        )}
        <Button
          icon={Plus}
          label={`Add ${kind.noun}`}
          onPress={() => setOpenForm('record')}
          style={styles.button}
        />
      </Row>
      {openForm === 'record' && (
        <kind.Form kind={kind} onSaved={onRecordAdded} onClose={closeForm} />
      )}
      {openForm === 'rack' && <RackForm onSaved={onRackAdded} onClose={closeForm} />}
    </>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    left: 0,
    right: spacing.lg,
    bottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  button: { paddingHorizontal: spacing.lg, boxShadow: shadows.raised },
});
