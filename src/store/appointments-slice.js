import { createSlice } from '@reduxjs/toolkit';

const appointmentsSlice = createSlice({ initialState: {}, name: 'appointments', reducers: {} });

export const appointmentsReducer = appointmentsSlice.reducer;
