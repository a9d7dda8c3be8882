import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    scanMode: 'camera',
    vibration: true,
    sound: true,
    scannerPrefix: '',
    serverUrl: null,
  },
  reducers: { settingsUpdated: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { settingsUpdated } = settingsSlice.actions;
