CREATE TABLE install_counters (
  date date NOT NULL,
  install_id uuid NOT NULL,
  feature text NOT NULL,
  used_count integer NOT NULL CHECK (used_count >= 0),
  PRIMARY KEY (date, install_id, feature)
);

CREATE TABLE model_call_counters (
  date date PRIMARY KEY,
  used_count integer NOT NULL
);

CREATE TABLE recordings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  audio bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
