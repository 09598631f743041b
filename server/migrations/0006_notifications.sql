CREATE TABLE notifications (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  recipient_id bigint NOT NULL REFERENCES users,
  actor_id bigint NOT NULL REFERENCES users,
  post_id bigint REFERENCES posts,
  comment_id bigint REFERENCES comments,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  type text NOT NULL CHECK (
    type IN ('like', 'comment', 'reply', 'mention', 'follow', 'follow_request', 'follow_approved')
  )
);
CREATE INDEX notifications_recipient_id_id_idx ON notifications (recipient_id, id);
