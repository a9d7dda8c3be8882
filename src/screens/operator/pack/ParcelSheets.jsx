import { findWeightFault } from '@shelfhand/domain/flows/pack.js';
import { MAX_PARCEL_WEIGHT_KG } from '@shelfhand/domain/limits.js';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../../components/Button.jsx';
import { Sheet } from '../../../components/Sheet.jsx';
import { KeypadSheet } from '../quantity/KeypadSheet.jsx';
import { useParcels } from './useParcels.js';

/** The weight keypad or the options of the parcel at `flow.sheet.index`. */
export function ParcelSheets({ flow, onScanLabel }) {
  const { parcels, updateParcel, removeParcel } = useParcels(flow.task.id);
  const { type, index } = flow.sheet;
  const parcel = parcels[index];
  if (!parcel) {
    return null;
  }
  if (type === 'weight') {
    return (
      <KeypadSheet
        title={`Weight of parcel ${index + 1}`}
        label="Weight"
        hint={`Up to ${MAX_PARCEL_WEIGHT_KG} kg a parcel.`}
        unit="kg"
        currentValue={parcel.weightKg}
        findFault={findWeightFault}
        onSubmit={weightKg => updateParcel(index, { weightKg })}
        onClose={flow.closeSheet}
      />
    );
  }

  function chooseOption(applyOption) {
    flow.closeSheet();
    applyOption(index);
  }

  return (
    <Sheet visible title={`Parcel ${index + 1}`} onClose={flow.closeSheet}>
      <Button
        variant="outline"
        icon={ScanBarcode}
        label="Scan a carrier's label"
        onPress={() => chooseOption(onScanLabel)}
      />
      {parcel.label && (
        <Button
          variant="outline"
          icon={Tag}
          label="Use our own label"
          onPress={() => chooseOption(() => updateParcel(index, { label: undefined }))}
        />
      )}
      {parcels.length > 1 && (
        <Button
          variant="dangerOutline"
          icon={Trash}
          label="Remove parcel"
          onPress={() => chooseOption(removeParcel)}
        />
      )}
    </Sheet>
  );
}
