-- Up Migration

CREATE TABLE recovery_templates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES care_teams,
  procedure_name text NOT NULL,
  milestones jsonb NOT NULL,
  version integer NOT NULL DEFAULT 1,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX recovery_templates_team_index ON recovery_templates (team_id, procedure_name, id);

CREATE TABLE recovery_plans (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  patient_id uuid NOT NULL REFERENCES users,
  procedure_name text NOT NULL,
  procedure_date date NOT NULL,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3)
);
CREATE INDEX recovery_plans_patient_index ON recovery_plans (patient_id, created_at, id);
CREATE UNIQUE INDEX recovery_plans_active_key ON recovery_plans (patient_id) WHERE ended_at IS NULL;

-- sort_index orders the milestones of one day.
CREATE TABLE recovery_milestones (
  id uuid PRIMARY KEY,
  plan_id uuid NOT NULL REFERENCES recovery_plans,
  sort_index integer NOT NULL,
  day_offset integer NOT NULL,
  title text NOT NULL,
  guidance text NOT NULL,
  completed_at timestamptz(3)
);
CREATE INDEX recovery_milestones_plan_index ON recovery_milestones (plan_id);
