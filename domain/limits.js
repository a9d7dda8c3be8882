// Input limits that the phone and the server both enforce. Each is set well above real use.

export const MAX_QUANTITY = 9_999_999;
export const MAX_CODE_LENGTH = 200;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_ORDER_LINES = 2000;
export const MAX_COUNT_LINES = 5000;
export const MAX_PARCELS = 200;
export const MAX_PARCEL_WEIGHT_KG = 70;
export const MAX_SYNC_ACTIONS = 200;
export const MAX_BULK_TASKS = 200;
