-- The API instance that hosts an event's meeting, until its lease expires.
CREATE TABLE meetings (
  event_id bigint PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  lease_expires_at timestamptz(3) NOT NULL,
  host_id uuid NOT NULL,
  host_url text NOT NULL,
  -- The users who were connected at the last renewal.
  connected_user_ids bigint[] NOT NULL DEFAULT '{}'
);

CREATE TABLE meeting_participants (
  event_id bigint NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  has_joined boolean NOT NULL DEFAULT false,
  is_muted boolean NOT NULL DEFAULT false,
  is_removed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX meeting_participants_user_id_idx ON meeting_participants (user_id);
