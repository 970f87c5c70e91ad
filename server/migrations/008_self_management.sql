-- Up Migration

-- body is an article's text, or the optional description of a video or PDF.
CREATE TABLE resources (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES care_teams,
  title text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('article', 'video', 'pdf')),
  body text CHECK (body IS NOT NULL OR kind <> 'article'),
  word_count integer GENERATED ALWAYS AS (cardinality(regexp_split_to_array(body, '\s+'))) STORED,
  video_url text CHECK ((video_url IS NOT NULL) = (kind = 'video')),
  file_id uuid UNIQUE REFERENCES files CHECK ((file_id IS NOT NULL) = (kind = 'pdf')),
  version integer NOT NULL DEFAULT 1,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX resources_team_index ON resources (team_id, lower(title), id);

CREATE TABLE resource_assignments (
  patient_id uuid NOT NULL REFERENCES users,
  resource_id uuid NOT NULL REFERENCES resources,
  assigned_at timestamptz(3) NOT NULL,
  opened_at timestamptz(3),
  PRIMARY KEY (patient_id, resource_id)
);
CREATE INDEX resource_assignments_resource_index ON resource_assignments (resource_id);

CREATE TABLE goals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  patient_id uuid NOT NULL REFERENCES users,
  label text NOT NULL,
  target numeric NOT NULL CHECK (target > 0),
  unit text NOT NULL,
  decimal_places smallint NOT NULL,
  active boolean NOT NULL DEFAULT true,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX goals_patient_index ON goals (patient_id, created_at, id);

-- target is the goal's target on that date, so that a later change does not rewrite history.
CREATE TABLE goal_entries (
  goal_id uuid NOT NULL REFERENCES goals,
  date date NOT NULL,
  value numeric NOT NULL CHECK (value >= 0),
  target numeric NOT NULL,
  entered_offline boolean NOT NULL,
  PRIMARY KEY (goal_id, date)
);

-- id comes from the client, so it is unique only within one patient's diary.
CREATE TABLE diary_entries (
  patient_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  date date NOT NULL,
  symptoms text[] NOT NULL,
  severity smallint NOT NULL CHECK (severity BETWEEN 0 AND 10),
  text text NOT NULL,
  entered_offline boolean NOT NULL,
  synced_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  removed_at timestamptz(3),
  PRIMARY KEY (patient_id, id)
);
CREATE INDEX diary_entries_patient_index ON diary_entries (patient_id, date, synced_at, id);

-- The values that an entry had until an edit at replaced_at.
CREATE TABLE diary_revisions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  patient_id uuid NOT NULL,
  entry_id uuid NOT NULL,
  date date NOT NULL,
  symptoms text[] NOT NULL,
  severity smallint NOT NULL,
  text text NOT NULL,
  replaced_at timestamptz(3) NOT NULL,
  FOREIGN KEY (patient_id, entry_id) REFERENCES diary_entries
);

CREATE INDEX diary_revisions_entry_index ON diary_revisions (patient_id, entry_id, id);
