CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

-- Refresh tokens are derived from (id, generation) and are not stored.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  generation integer NOT NULL DEFAULT 1,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- The table layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  currency text NOT NULL,
  alert_threshold_pct numeric(6, 2) NOT NULL CHECK (alert_threshold_pct >= 0),
  time_zone text NOT NULL,
  delivery_address text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

-- user_id is null until the invitation is accepted.
CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'staff')),
  invited_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (business_id, email),
  UNIQUE (user_id, business_id)
);
CREATE INDEX ON memberships (email);

CREATE TABLE idempotency_keys (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  request_target text NOT NULL,
  result json,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (business_id, user_id, key)
);
CREATE INDEX ON idempotency_keys (user_id);
CREATE INDEX ON idempotency_keys (created_at) WHERE result IS NOT NULL;
