import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';

import { appointmentApi } from './api/appointment-api';
import { createPendingItemsSelector, matchItemSent } from './queue-slice';

const REMINDERS_KIND = 'reminders';

const { cancelAppointment, confirmAppointment, listOwnAppointments, requestReschedule } = appointmentApi.endpoints;

function storeChange(state, appointment) {
  state.byId[appointment.id] = appointment;
  // A list that is on its way may predate this change, and would bring back a cancelled appointment's reminders.
  state.listRequestId = null;
}

const appointmentsSlice = createSlice({
  name: 'appointments',
  initialState: { byId: {}, isLoaded: false, listRequestId: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(listOwnAppointments.matchPending, (state, { meta }) => {
        state.listRequestId = meta.requestId;
      })
      .addMatcher(listOwnAppointments.matchFulfilled, (state, { meta, payload: appointments }) => {
        if (meta.requestId === state.listRequestId || !state.isLoaded) {
          state.byId = Object.fromEntries(appointments.map((appointment) => [appointment.id, appointment]));
          state.isLoaded = true;
        }
      })
      .addMatcher(
        isAnyOf(cancelAppointment.matchFulfilled, confirmAppointment.matchFulfilled, requestReschedule.matchFulfilled),
        (state, { payload }) => storeChange(state, payload),
      )
      .addMatcher(matchItemSent(REMINDERS_KIND), (state, { payload: { record } }) => {
        if (state.byId[record.id]) {
          storeChange(state, { ...state.byId[record.id], reminderOffsetsMin: record.reminderOffsetsMin });
        }
      }),
});

export const appointmentsReducer = appointmentsSlice.reducer;

/** The queue item that replaces an appointment's reminder offsets. */
export function buildRemindersItem(appointmentId, offsetsMin) {
  return {
    isDisposable: true,
    kind: REMINDERS_KIND,
    meta: { appointmentId },
    replaceKey: `${REMINDERS_KIND}:${appointmentId}`,
    request: { body: { offsetsMin }, method: 'PUT', path: `/appointments/${appointmentId}/reminders` },
  };
}

export const selectAreAppointmentsLoaded = (state) => state.cache.appointments.isLoaded;

/** The patient's appointments by start, with reminder choices that are still queued. */
export const selectAppointments = createSelector(
  (state) => state.cache.appointments.byId,
  createPendingItemsSelector(REMINDERS_KIND),
  (byId, pendingItems) =>
    Object.values(byId)
      .map((appointment) => {
        const item = pendingItems.find(({ meta }) => meta.appointmentId === appointment.id);

        return item ? { ...appointment, reminderOffsetsMin: item.request.body.offsetsMin } : appointment;
      })
      .sort((left, right) => Date.parse(left.start) - Date.parse(right.start)),
);

export const selectAppointment = (state, appointmentId) =>
  selectAppointments(state).find((appointment) => appointment.id === appointmentId);
