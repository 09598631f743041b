CREATE TABLE accounts (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  email text COLLATE "C" NOT NULL UNIQUE,
  locale text NOT NULL CHECK (locale IN ('tr', 'en')),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  -- Keyed hash of the address and the challenge.
  lookup_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count smallint NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  account_id bigint NOT NULL REFERENCES accounts,
  token_hash bytea NOT NULL UNIQUE,
  device_name text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  last_used_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX sessions_account_id_id_idx ON sessions (account_id, id);

CREATE TABLE media (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  uploader_id bigint NOT NULL REFERENCES accounts,
  state text NOT NULL DEFAULT 'uploaded' CHECK (state IN ('uploaded', 'attached', 'discarded')),
  parent_type text,
  parent_id bigint,
  position smallint,
  alt_text text,
  width integer NOT NULL,
  height integer NOT NULL,
  placeholder text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((state = 'attached') = (parent_type IS NOT NULL AND parent_id IS NOT NULL))
);
CREATE INDEX media_parent_idx ON media (parent_id, parent_type, position);
CREATE INDEX media_uploader_id_idx ON media (uploader_id);
CREATE INDEX media_unattached_idx ON media (created_at) WHERE state <> 'attached';

-- An account's profile. It exists from profile setup on.
CREATE TABLE users (
  id bigint PRIMARY KEY REFERENCES accounts,
  handle text COLLATE "C" NOT NULL CONSTRAINT users_handle_key UNIQUE,
  display_name text NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'deleted')),
  role text NOT NULL DEFAULT 'reader' CHECK (role IN ('reader', 'moderator')),
  age_band text NOT NULL CHECK (age_band IN ('adult', '15_17')),
  is_private boolean NOT NULL,
  sends_read_receipts boolean NOT NULL,
  avatar_media_id bigint REFERENCES media,
  -- Both count active follows.
  follower_count integer NOT NULL DEFAULT 0 CHECK (follower_count >= 0),
  following_count integer NOT NULL DEFAULT 0 CHECK (following_count >= 0),
  city text NOT NULL,
  bio text NOT NULL DEFAULT '',
  search_vector tsvector NOT NULL,
  rules_accepted_at timestamptz(3) NOT NULL DEFAULT now(),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX users_city_follower_count_idx ON users (city, follower_count);
CREATE INDEX users_search_vector_idx ON users USING gin (search_vector) WITH (fastupdate = off);
CREATE INDEX users_avatar_media_id_idx ON users (avatar_media_id) WHERE avatar_media_id IS NOT NULL;

-- In follows, blocks and mutes, id orders a list by time and is its cursor.
CREATE TABLE follows (
  follower_id bigint NOT NULL REFERENCES users,
  followee_id bigint NOT NULL REFERENCES users,
  id bigint NOT NULL DEFAULT create_time_ordered_id(),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  state text NOT NULL CHECK (state IN ('requested', 'active')),
  PRIMARY KEY (follower_id, followee_id) INCLUDE (state),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_followee_id_state_id_idx ON follows (followee_id, state, id);
CREATE INDEX follows_follower_id_id_idx ON follows (follower_id, id) INCLUDE (followee_id)
  WHERE state = 'active';

CREATE TABLE blocks (
  user_id bigint NOT NULL REFERENCES users,
  target_id bigint NOT NULL REFERENCES users,
  id bigint NOT NULL DEFAULT create_time_ordered_id(),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, target_id),
  CHECK (user_id <> target_id)
);
CREATE INDEX blocks_target_id_user_id_idx ON blocks (target_id, user_id);

CREATE TABLE mutes (
  user_id bigint NOT NULL REFERENCES users,
  target_id bigint NOT NULL REFERENCES users,
  id bigint NOT NULL DEFAULT create_time_ordered_id(),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, target_id),
  CHECK (user_id <> target_id)
);
