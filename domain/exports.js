/** The CSV exports. `isDated` says whether one can be limited to a period. */
export const EXPORT_KINDS = {
  stock: {
    label: 'Stock',
    description: 'On hand, reserved and available now, by item and location',
    isDated: false,
  },
  movements: {
    label: 'Movements',
    description: 'Every change to stock, with who made it and why',
    isDated: true,
  },
  variances: {
    label: 'Count variances',
    description: 'System and counted quantities, in every round',
    isDated: true,
  },
  discrepancies: {
    label: 'Discrepancies',
    description: 'Shorts, overs and problems, and how each was settled',
    isDated: true,
  },
  handovers: {
    label: 'Handovers',
    description: 'Each parcel, with its courier and receiver',
    isDated: true,
  },
};
