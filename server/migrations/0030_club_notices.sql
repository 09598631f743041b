ALTER TABLE notifications ADD poll_id bigint REFERENCES polls;

-- A fan-out starts at this time, or earlier with a later one of its subject.
ALTER TABLE fanouts ADD due_at timestamptz NOT NULL DEFAULT now();
