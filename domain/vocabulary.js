// Enumerations, each as a map from the stored value to the label that users see.

export const ROLE_LABELS = { operator: 'Operator', supervisor: 'Supervisor' };

export const ZONE_LABELS = {
  staging: 'Staging',
  storage: 'Storage',
  packing: 'Packing',
  dispatch: 'Dispatch',
};

export const TASK_TYPE_LABELS = {
  receive: 'Receive',
  putaway: 'Put-away',
  pick: 'Pick',
  pack: 'Pack',
  handover: 'Handover',
  count: 'Count',
};

export const TASK_STATUS_LABELS = {
  open: 'Unassigned',
  assigned: 'Assigned',
  in_progress: 'In progress',
  done: 'Done',
  cancelled: 'Cancelled',
};

export const PRIORITY_LABELS = { 1: 'Urgent', 2: 'Normal', 3: 'Low' };

export const PURCHASE_ORDER_STATUS_LABELS = {
  open: 'Open',
  receiving: 'Receiving',
  received: 'Received',
  closed: 'Closed',
};

export const SALES_ORDER_STATUS_LABELS = {
  open: 'Open',
  picking: 'Picking',
  picked: 'Picked',
  packed: 'Packed',
  shipped: 'Shipped',
  cancelled: 'Cancelled',
};

export const SHIPMENT_STATUS_LABELS = {
  packed: 'Packed',
  handed_over: 'Handed over',
  cancelled: 'Cancelled',
};

export const COUNT_STATUS_LABELS = {
  open: 'Open',
  counting: 'Counting',
  review: 'In review',
  approved: 'Approved',
  cancelled: 'Cancelled',
};

export const DISCREPANCY_TYPE_LABELS = {
  short: 'Short',
  over: 'Over',
  short_pick: 'Short pick',
  override: 'Override',
  problem: 'Problem',
  conflict: 'Conflict',
};

export const MOVEMENT_REASON_LABELS = {
  opening: 'Opening stock',
  receipt: 'Received',
  putaway: 'Put away',
  pick: 'Picked',
  return: 'Returned to staging',
  write_off: 'Written off',
  count: 'Count adjustment',
};

export const PROBLEM_REASON_LABELS = {
  damaged: 'Damaged',
  label_unreadable: 'Label unreadable',
  location_blocked: 'Location blocked',
  other: 'Other',
};

export const SCAN_SOURCE_LABELS = { camera: 'Camera', scanner: 'Scanner', manual: 'Typed' };

/** Suggestions only: the API accepts any text as a reason. */
export const SUGGESTED_REASONS = {
  receiveShort: ['Not delivered', 'Damaged', 'Wrong item sent', 'To follow'],
  receiveOver: ['Supplier sent extra', 'Full case sent', 'Replacement goods'],
  putawayOverride: ['Location full', 'Location blocked', 'Does not fit', 'Better location'],
  putawayShort: ['Not in staging', 'Damaged'],
  pickShort: ['Shelf empty', 'Not enough there', 'Damaged', 'Cannot reach it'],
};

export const ROLES = Object.keys(ROLE_LABELS);
export const ZONES = Object.keys(ZONE_LABELS);
export const TASK_TYPES = Object.keys(TASK_TYPE_LABELS);
export const TASK_STATUSES = Object.keys(TASK_STATUS_LABELS);
export const PURCHASE_ORDER_STATUSES = Object.keys(PURCHASE_ORDER_STATUS_LABELS);
export const SALES_ORDER_STATUSES = Object.keys(SALES_ORDER_STATUS_LABELS);
export const SHIPMENT_STATUSES = Object.keys(SHIPMENT_STATUS_LABELS);
export const COUNT_STATUSES = Object.keys(COUNT_STATUS_LABELS);
export const DISCREPANCY_TYPES = Object.keys(DISCREPANCY_TYPE_LABELS);
export const MOVEMENT_REASONS = Object.keys(MOVEMENT_REASON_LABELS);
export const SCAN_SOURCES = Object.keys(SCAN_SOURCE_LABELS);
export const SCAN_KINDS = ['item', 'location', 'tote', 'parcel'];
export const SCAN_RESULTS = ['ok', 'wrong', 'unknown'];

export const ACTIVE_TASK_STATUSES = ['open', 'assigned', 'in_progress'];
export const ACTIVE_COUNT_STATUSES = ['open', 'counting', 'review'];
export const DEFAULT_PRIORITY = 2;
