import { createSlice } from '@reduxjs/toolkit';

const connectionSlice = createSlice({
  name: 'connection',
  // `realtimeStatus` is connecting (first attempt), live or disconnected.
  initialState: { isOffline: false, lastLiveAt: null, realtimeStatus: 'connecting' },
  reducers: {
    connectivityChanged(state, { payload: isConnected }) {
      state.isOffline = !isConnected;
    },
    realtimeStatusChanged(state, { payload: { lastLiveAt, status } }) {
      state.lastLiveAt = lastLiveAt;
      state.realtimeStatus = status;
    },
  },
});

export const connectionReducer = connectionSlice.reducer;
export const { connectivityChanged, realtimeStatusChanged } = connectionSlice.actions;

export const selectConnection = (state) => state.connection;
export const selectIsOffline = (state) => state.connection.isOffline;
