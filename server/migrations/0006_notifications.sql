-- One row for each inbox item. The likes of a post share a row, which takes the newest like's id.
CREATE TABLE notifications (
  id bigint NOT NULL DEFAULT create_time_ordered_id(),
  recipient_id bigint NOT NULL REFERENCES users,
  actor_id bigint NOT NULL REFERENCES users,
  post_id bigint REFERENCES posts,
  comment_id bigint REFERENCES comments,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  type text NOT NULL,
  -- Identifies what the row is about. getCauseKey builds it.
  cause_key text COLLATE "C" NOT NULL,
  PRIMARY KEY (recipient_id, id),
  UNIQUE (cause_key, recipient_id)
);

-- An action that is taken back and repeated gets its first id again, and with it its read state.
CREATE TABLE withdrawn_notifications (
  recipient_id bigint NOT NULL REFERENCES users,
  actor_id bigint NOT NULL REFERENCES users,
  notification_id bigint NOT NULL,
  created_at timestamptz(3) NOT NULL,
  withdrawn_at timestamptz NOT NULL DEFAULT now(),
  cause_key text COLLATE "C" NOT NULL,
  PRIMARY KEY (cause_key, recipient_id, actor_id)
);

-- A reader without a row has the defaults.
CREATE TABLE notification_inboxes (
  user_id bigint PRIMARY KEY REFERENCES users,
  -- Notifications up to and including this id are read.
  last_read_id bigint NOT NULL DEFAULT 0,
  is_email_summary_enabled boolean NOT NULL DEFAULT true,
  disabled_types text[] NOT NULL DEFAULT '{}'
);

-- Apart from notification_inboxes, because a row stays locked while its mail is sent.
CREATE TABLE email_summaries (
  user_id bigint PRIMARY KEY REFERENCES users,
  last_sent_at timestamptz(3) NOT NULL DEFAULT 'epoch'
);

-- The Socket.IO adapter keeps events here for a minute when they exceed NOTIFY's 8,000 bytes.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);
