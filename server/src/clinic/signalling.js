import * as v from 'valibot';

import { findRecipient, removeParticipant } from './room-queries.js';

const ID_SCHEMA = v.pipe(v.string(), v.uuid(), v.toLowerCase());

const FRAME_SCHEMA = v.object({
  appointmentId: ID_SCHEMA,
  offerId: v.optional(v.number()),
  payload: v.optional(v.unknown()),
  peerId: v.optional(v.pipe(v.string(), v.maxLength(100))),
  sessionId: v.optional(ID_SCHEMA),
  type: v.string(),
});

/** Relays frames between the admitted patient and the admitting clinician. Any other frame is dropped. */
export function createSignallingListener({ database, events }) {
  function createFrameHandler(handleFrame) {
    return async ({ actor }, rawFrame) => {
      const { output: frame, success } = v.safeParse(FRAME_SCHEMA, rawFrame);

      if (success) {
        await handleFrame({ actor, appointmentId: frame.appointmentId, sessionId: frame.sessionId }, frame);
      }
    };
  }

  // The relayed `sessionId` is the recipient's, because the tabs of one browser share a login.
  function deliverFrame(recipient, frame) {
    if (recipient) {
      events.publishToUser(recipient, { ...frame, sessionId: recipient.sessionId });
    }
  }

  const relayFrame = createFrameHandler(async (session, frame) =>
    deliverFrame(await findRecipient(database, session), frame),
  );

  const leaveRoom = createFrameHandler(async (session, frame) => {
    const recipient = await findRecipient(database, session);
    const patient = await removeParticipant(database, session);

    deliverFrame(recipient, frame);
    if (patient) {
      events.publishToRecord(patient, { appointmentId: session.appointmentId, type: 'room.updated' });
    }
  });

  return {
    frameHandlers: { answer: relayFrame, ice: relayFrame, leave: leaveRoom, offer: relayFrame, restart: relayFrame },
  };
}
