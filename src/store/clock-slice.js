import { createSlice } from '@reduxjs/toolkit';

// A smaller difference is response latency, not clock drift.
const OFFSET_TOLERANCE_MS = 5_000;

const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetMeasured(state, { payload: offsetMs }) {
      if (Math.abs(offsetMs - state.offsetMs) > OFFSET_TOLERANCE_MS) {
        state.offsetMs = Math.abs(offsetMs) > OFFSET_TOLERANCE_MS ? offsetMs : 0;
      }
    },
  },
});

export const clockReducer = clockSlice.reducer;
export const { clockOffsetMeasured } = clockSlice.actions;

/** The server's time minus the device's. */
export const selectClockOffset = (state) => state.clock.offsetMs;
