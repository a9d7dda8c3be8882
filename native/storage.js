import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** `state` holds the queue, tasks and settings. The large `catalogue` never delays its writes. */
export const storage = {
  state: createAsyncStorage('shelfhand'),
  catalogue: createAsyncStorage('shelfhand-catalogue'),
};
