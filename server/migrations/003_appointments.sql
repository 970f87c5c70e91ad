-- Up Migration

CREATE TABLE appointments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  patient_id uuid NOT NULL REFERENCES users,
  clinician_id uuid NOT NULL REFERENCES users,
  start timestamptz(3) NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min > 0),
  mode text NOT NULL CHECK (mode IN ('in_person', 'video', 'phone')),
  status text NOT NULL DEFAULT 'booked'
    CHECK (status IN ('booked', 'confirmed', 'reschedule_requested', 'cancelled', 'completed', 'missed')),
  location text,
  notes text,
  reminder_offsets_min integer[] NOT NULL DEFAULT '{}',
  confirmed_at timestamptz(3),
  reschedule_reason text,
  reschedule_requested_at timestamptz(3),
  reschedule_declined_at timestamptz(3),
  cancelled_by text CHECK (cancelled_by IN ('patient', 'clinician')),
  -- The virtual clinic writes these two: the patient's first entry, and a lease held while anyone is in the room.
  first_joined_at timestamptz(3),
  room_occupied_until timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX appointments_patient_index ON appointments (patient_id, start, id);
CREATE INDEX appointments_clinician_index ON appointments (clinician_id, start, id);
CREATE INDEX appointments_open_index ON appointments (start)
  WHERE status IN ('booked', 'confirmed', 'reschedule_requested');
CREATE INDEX appointments_reschedule_request_index ON appointments (patient_id) WHERE status = 'reschedule_requested';
