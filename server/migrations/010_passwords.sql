-- Up Migration

-- A code is valid only while the user's email and password hash are the ones that it was issued for.
CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users,
  code_hash text NOT NULL,
  email text NOT NULL,
  password_hash text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

-- rate-limiter-flexible fixes these columns and their order. `expire` is in Unix milliseconds.
CREATE TABLE attempt_counters (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
