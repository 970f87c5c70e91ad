-- Up Migration

-- An uploaded PDF. It belongs to one letter or resource once attached, and is deleted after a day otherwise.
CREATE TABLE files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES care_teams,
  file_name text NOT NULL,
  content bytea NOT NULL,
  is_attached boolean NOT NULL DEFAULT false,
  uploaded_at timestamptz(3) NOT NULL
);
-- A PDF is already compressed.
ALTER TABLE files ALTER content SET STORAGE EXTERNAL;
CREATE INDEX files_unattached_index ON files (uploaded_at) WHERE NOT is_attached;

-- `file_id` is the attachment, or else the PDF that was rendered when the letter was sent.
CREATE TABLE letters (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  patient_id uuid NOT NULL REFERENCES users,
  author_id uuid NOT NULL REFERENCES users,
  author_name text NOT NULL,
  team_name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('letter', 'care_plan', 'update')),
  title text NOT NULL,
  body text NOT NULL,
  file_id uuid NOT NULL UNIQUE REFERENCES files,
  has_attachment boolean NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  withdrawn_at timestamptz(3),
  withdrawn_by uuid REFERENCES users,
  withdrawal_reason text
);
CREATE INDEX letters_patient_index ON letters (patient_id, sent_at, id);
CREATE INDEX letters_unread_index ON letters (patient_id) WHERE read_at IS NULL AND withdrawn_at IS NULL;

-- One device per login, so the row goes when the login ends.
CREATE TABLE devices (
  login_id uuid PRIMARY KEY REFERENCES logins ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  push_interest_id text NOT NULL,
  platform text NOT NULL
);
