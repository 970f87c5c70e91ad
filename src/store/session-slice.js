import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  // `status` is starting, unavailable (storage or server could not be read), signedOut or signedIn.
  initialState: { signOutReason: null, status: 'starting', user: null },
  reducers: {
    sessionUnavailable: () => ({ signOutReason: null, status: 'unavailable', user: null }),
    signedIn: (_state, { payload: user }) => ({ signOutReason: null, status: 'signedIn', user }),
    signedOut: (_state, { payload: reason }) => ({ signOutReason: reason ?? null, status: 'signedOut', user: null }),
    userUpdated(state, { payload: user }) {
      if (state.user?.id === user.id) {
        state.user = user;
      }
    },
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { sessionUnavailable, signedIn, signedOut, userUpdated } = sessionSlice.actions;

export const selectSession = (state) => state.session;
export const selectUser = (state) => state.session.user;
