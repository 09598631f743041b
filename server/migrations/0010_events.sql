CREATE TABLE events (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  club_id bigint NOT NULL REFERENCES clubs,
  created_by bigint REFERENCES users,
  book_id bigint REFERENCES books,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  -- Null when no reminder is left.
  next_reminder_at timestamptz(3),
  is_cancelled boolean NOT NULL DEFAULT false,
  mode text NOT NULL CHECK (mode IN ('online', 'in_person')),
  title text NOT NULL,
  place text,
  description text NOT NULL,
  idempotency_key uuid NOT NULL,
  UNIQUE (created_by, idempotency_key),
  CHECK (ends_at > starts_at)
);
CREATE INDEX events_club_id_ends_at_idx ON events (club_id, ends_at);
CREATE INDEX events_next_reminder_at_idx ON events (next_reminder_at) WHERE next_reminder_at IS NOT NULL;

CREATE TABLE rsvps (
  user_id bigint NOT NULL REFERENCES users,
  event_id bigint NOT NULL REFERENCES events,
  id bigint NOT NULL DEFAULT create_time_ordered_id(),
  answer text NOT NULL CHECK (answer IN ('going', 'maybe', 'no')),
  PRIMARY KEY (user_id, event_id)
);
CREATE INDEX rsvps_event_id_answer_id_idx ON rsvps (event_id, answer, id);

ALTER TABLE notifications ADD event_id bigint REFERENCES events;
