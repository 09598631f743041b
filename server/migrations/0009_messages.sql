-- A club's channel, or the direct conversation of two readers.
CREATE TABLE conversations (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  club_id bigint REFERENCES clubs,
  last_message_id bigint NOT NULL DEFAULT 0,
  last_message_at timestamptz(3) NOT NULL DEFAULT 'epoch',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Every change to a message takes the next number, under this row's lock.
  sequence integer NOT NULL DEFAULT 0,
  is_announcement boolean NOT NULL DEFAULT false,
  is_archived boolean NOT NULL DEFAULT false,
  name text,
  -- The two readers' ids, sorted.
  direct_key text COLLATE "C" UNIQUE,
  CONSTRAINT conversations_club_id_name_key UNIQUE (club_id, name),
  CHECK ((club_id IS NULL) = (name IS NULL) AND (club_id IS NULL) <> (direct_key IS NULL))
) WITH (fillfactor = 80);

-- A reader's own state. A direct conversation has two rows; a channel has one once it is needed.
CREATE TABLE conversation_states (
  user_id bigint NOT NULL REFERENCES users,
  conversation_id bigint NOT NULL REFERENCES conversations,
  last_read_id bigint NOT NULL DEFAULT 1,
  is_muted boolean NOT NULL DEFAULT false,
  -- The columns below are for direct conversations.
  is_accepted boolean NOT NULL DEFAULT false,
  other_user_id bigint REFERENCES users,
  -- The newest message that the other reader was told is read.
  receipt_id bigint,
  -- Orders the inbox. Null while the reader has no message to see.
  last_message_id bigint,
  -- The reader deleted the messages up to and including this id, for themselves.
  cleared_id bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (conversation_id, user_id)
) WITH (fillfactor = 80);
CREATE INDEX conversation_states_inbox_idx ON conversation_states (user_id, last_message_id);

CREATE TABLE messages (
  id bigint PRIMARY KEY,
  conversation_id bigint NOT NULL REFERENCES conversations,
  sender_id bigint NOT NULL REFERENCES users,
  sent_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  sequence integer NOT NULL,
  has_photo boolean NOT NULL DEFAULT false,
  is_pinned boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'deleted')),
  text text NOT NULL,
  reply_to_id bigint REFERENCES messages,
  shared_post_id bigint REFERENCES posts,
  shared_book_id bigint REFERENCES books,
  edited_at timestamptz(3),
  idempotency_key uuid NOT NULL,
  -- Also holds a lexeme for the conversation, so that the index alone narrows a search to it.
  search_vector tsvector NOT NULL,
  UNIQUE (sender_id, idempotency_key)
);
CREATE INDEX messages_conversation_id_id_idx ON messages (conversation_id, id);
CREATE INDEX messages_conversation_id_sequence_idx ON messages (conversation_id, sequence);
CREATE INDEX messages_pinned_idx ON messages (conversation_id, id) WHERE is_pinned;
CREATE INDEX messages_search_vector_idx ON messages USING gin (search_vector)
  WITH (gin_pending_list_limit = 256);

CREATE TABLE message_reactions (
  message_id bigint NOT NULL REFERENCES messages,
  user_id bigint NOT NULL REFERENCES users,
  emoji text NOT NULL,
  PRIMARY KEY (message_id, user_id)
);

ALTER TABLE notifications
  ALTER actor_id DROP NOT NULL,
  ADD club_id bigint REFERENCES clubs,
  ADD message_id bigint REFERENCES messages;
