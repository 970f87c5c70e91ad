import { createSlice } from '@reduxjs/toolkit';

const recoverySlice = createSlice({ initialState: {}, name: 'recovery', reducers: {} });

export const recoveryReducer = recoverySlice.reducer;
