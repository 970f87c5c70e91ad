import { createSlice } from '@reduxjs/toolkit';

const questionnairesSlice = createSlice({ initialState: {}, name: 'questionnaires', reducers: {} });

export const questionnairesReducer = questionnairesSlice.reducer;
