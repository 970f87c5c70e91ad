-- Up Migration

CREATE TABLE questionnaires (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES care_teams,
  title text NOT NULL,
  scored boolean NOT NULL,
  questions jsonb NOT NULL,
  version integer NOT NULL DEFAULT 1,
  updated_at timestamptz(3) NOT NULL,
  removed_at timestamptz(3)
);
CREATE INDEX questionnaires_team_index ON questionnaires (team_id, title, id) WHERE removed_at IS NULL;

-- title, scored and questions are a snapshot of the questionnaire at questionnaire_version.
-- The status expired is never stored: it follows from due_at whenever a row is read.
CREATE TABLE questionnaire_assignments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  patient_id uuid NOT NULL REFERENCES users,
  questionnaire_id uuid NOT NULL REFERENCES questionnaires,
  questionnaire_version integer NOT NULL,
  title text NOT NULL,
  scored boolean NOT NULL,
  questions jsonb NOT NULL,
  due_at timestamptz(3) NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'draft', 'submitted')),
  -- json, because jsonb rejects U+0000 and unpaired surrogates, and a refused draft is lost.
  answers json NOT NULL DEFAULT '{}',
  entered_offline boolean NOT NULL DEFAULT false,
  score numeric,
  submitted_at timestamptz(3) CHECK ((submitted_at IS NOT NULL) = (status = 'submitted')),
  read_at timestamptz(3),
  read_by uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX questionnaire_assignments_patient_index
  ON questionnaire_assignments (patient_id, coalesce(submitted_at, due_at), id);
CREATE INDEX questionnaire_assignments_unread_index ON questionnaire_assignments (patient_id, submitted_at)
  WHERE status = 'submitted' AND read_at IS NULL;
