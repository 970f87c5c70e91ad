-- Up Migration

CREATE TABLE measure_assignments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  patient_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('bp', 'weight', 'pain', 'spo2', 'glucose', 'temperature', 'custom')),
  label text NOT NULL,
  unit text NOT NULL,
  min_value double precision NOT NULL,
  max_value double precision NOT NULL,
  diastolic_min_value double precision,
  diastolic_max_value double precision,
  decimal_places integer NOT NULL,
  frequency text NOT NULL CHECK (frequency IN ('daily', 'twice_daily', 'weekly')),
  low_alert double precision,
  high_alert double precision,
  diastolic_low_alert double precision,
  diastolic_high_alert double precision,
  active boolean NOT NULL DEFAULT true,
  activated_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX measure_assignments_patient_id_index ON measure_assignments (patient_id);
CREATE UNIQUE INDEX measure_assignments_active_type_key ON measure_assignments (patient_id, type)
  WHERE active AND type <> 'custom';

-- The *_alert columns are the thresholds that produced `flag`.
CREATE TABLE readings (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL,
  assignment_id uuid NOT NULL REFERENCES measure_assignments,
  value1 double precision NOT NULL,
  value2 double precision,
  taken_at timestamptz(3) NOT NULL,
  note text,
  flag text NOT NULL CHECK (flag IN ('none', 'low', 'high')),
  low_alert double precision,
  high_alert double precision,
  diastolic_low_alert double precision,
  diastolic_high_alert double precision,
  entered_offline boolean NOT NULL,
  synced_at timestamptz(3) NOT NULL,
  reviewed_at timestamptz(3),
  reviewed_by uuid REFERENCES users,
  review_note text,
  entered_in_error_at timestamptz(3),
  entered_in_error_reason text
);
CREATE INDEX readings_assignment_index ON readings (assignment_id, taken_at, id);
CREATE INDEX readings_patient_index ON readings (patient_id, taken_at, id);
CREATE INDEX readings_unreviewed_flag_index ON readings (patient_id, synced_at)
  WHERE flag <> 'none' AND reviewed_at IS NULL;
