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
