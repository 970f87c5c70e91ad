import { createSlice } from '@reduxjs/toolkit';

const selfManagementSlice = createSlice({ initialState: {}, name: 'selfManagement', reducers: {} });

export const selfManagementReducer = selfManagementSlice.reducer;
