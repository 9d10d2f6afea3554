-- The open incident, if any. The row is deleted once the operator has been told of the recovery.
CREATE TABLE open_incident (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    -- The problems that opened the incident, one per line.
    summary      text NOT NULL,
    started_at   timestamptz NOT NULL DEFAULT now(),
    -- When an instance last found a problem.
    last_seen_at timestamptz NOT NULL DEFAULT now(),
    is_reported  boolean NOT NULL DEFAULT false
);
