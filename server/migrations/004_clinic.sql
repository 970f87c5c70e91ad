-- Up Migration

-- At most one patient and one clinician per video visit. The clinician's row is the admission.
CREATE TABLE room_participants (
  appointment_id uuid NOT NULL REFERENCES appointments,
  role text NOT NULL CHECK (role IN ('patient', 'clinician')),
  -- The row stops counting when the appointment moves away from this start.
  appointment_start timestamptz(3) NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  login_id uuid NOT NULL REFERENCES logins ON DELETE CASCADE,
  -- New on every entry, so that a second device replaces the first.
  session_id uuid NOT NULL,
  camera text NOT NULL DEFAULT 'pending',
  microphone text NOT NULL DEFAULT 'pending',
  joined_at timestamptz(3) NOT NULL,
  present_until timestamptz(3) NOT NULL,
  has_left boolean NOT NULL DEFAULT false,
  PRIMARY KEY (appointment_id, role)
);
CREATE UNIQUE INDEX room_participants_clinician_key ON room_participants (user_id) WHERE role = 'clinician';
CREATE INDEX room_participants_login_id_index ON room_participants (login_id);

CREATE TABLE clinic_delays (
  clinician_id uuid PRIMARY KEY REFERENCES users,
  delay_min integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE INDEX appointments_video_start_index ON appointments (start) WHERE mode = 'video';
