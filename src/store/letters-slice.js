import { createSlice } from '@reduxjs/toolkit';

const lettersSlice = createSlice({ initialState: {}, name: 'letters', reducers: {} });

export const lettersReducer = lettersSlice.reducer;
