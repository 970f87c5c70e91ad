import { createSlice } from '@reduxjs/toolkit';

const monitoringSlice = createSlice({ initialState: {}, name: 'monitoring', reducers: {} });

export const monitoringReducer = monitoringSlice.reducer;
