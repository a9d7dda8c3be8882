import { useTaskDraft } from '../frame/useTaskDraft.js';

const NEW_PARCEL = { weightKg: null };

/** The parcels of an unfinished pack, each `{weightKg, label?}`; `label` is a carrier's. */
export function useParcels(taskId) {
  const [parcels, setParcels] = useTaskDraft(taskId, 'parcels', [NEW_PARCEL]);
  return {
    parcels,
    addParcel: () => setParcels([...parcels, NEW_PARCEL]),
    removeParcel: removedIndex =>
      setParcels(parcels.filter((_parcel, index) => index !== removedIndex)),
    updateParcel: (changedIndex, changes) =>
      setParcels(
        parcels.map((parcel, index) =>
          index === changedIndex ? { ...parcel, ...changes } : parcel,
        ),
      ),
  };
}
