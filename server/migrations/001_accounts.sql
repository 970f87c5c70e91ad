-- Up Migration

CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE TABLE care_teams (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  phone text,
  monitoring_hours text
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  role text NOT NULL CHECK (role IN ('patient', 'clinician')),
  status text NOT NULL DEFAULT 'invited' CHECK (status IN ('invited', 'active', 'revoked')),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  dob date,
  phone text,
  patient_identifier text UNIQUE,
  team_ids uuid[] NOT NULL CHECK (cardinality(team_ids) > 0),
  is_admin boolean NOT NULL DEFAULT false CHECK (role = 'clinician' OR NOT is_admin),
  time_zone text,
  notifies_letters boolean NOT NULL DEFAULT true,
  notifies_appointments boolean NOT NULL DEFAULT true,
  notifies_reminders boolean NOT NULL DEFAULT true,
  password_hash text,
  terms_accepted_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX users_team_ids_index ON users USING gin (team_ids);

CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  code_hash bytea NOT NULL UNIQUE,
  temporary_password_hash text NOT NULL,
  email_status text NOT NULL DEFAULT 'pending' CHECK (email_status IN ('pending', 'sent', 'failed')),
  created_by uuid REFERENCES users,
  expires_at timestamptz(3) NOT NULL,
  used_at timestamptz(3),
  revoked_at timestamptz(3)
);
CREATE UNIQUE INDEX invitations_open_index ON invitations (user_id) WHERE used_at IS NULL AND revoked_at IS NULL;

-- One row per sign-in. Deleting the row ends the login.
CREATE TABLE logins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  used_generation integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX logins_user_id_index ON logins (user_id);

CREATE TABLE login_tokens (
  access_token_hash bytea PRIMARY KEY,
  refresh_token_hash bytea NOT NULL UNIQUE,
  login_id uuid NOT NULL REFERENCES logins ON DELETE CASCADE,
  generation integer NOT NULL,
  access_expires_at timestamptz(3) NOT NULL,
  refresh_expires_at timestamptz(3) NOT NULL
);
CREATE INDEX login_tokens_login_id_index ON login_tokens (login_id);

-- No foreign keys: users are never deleted, and each key would lock a users row on every audited read.
CREATE TABLE audit_events (
  id bigint GENERATED ALWAYS AS IDENTITY,
  patient_id uuid NOT NULL,
  actor_id uuid NOT NULL,
  action text NOT NULL,
  occurred_at timestamptz(3) NOT NULL,
  PRIMARY KEY (patient_id, occurred_at, id)
);

CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_events is append-only: % is not allowed', TG_OP;
END;
$$;
CREATE TRIGGER audit_events_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();

-- Realtime messages that exceed the payload limit of NOTIFY.
CREATE TABLE realtime_messages (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  payload text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
