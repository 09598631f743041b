-- An account's purge filters on these columns, or checks their foreign key for each row it deletes.
CREATE INDEX comments_parent_id_idx ON comments (parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX conversation_states_other_user_id_idx ON conversation_states (other_user_id)
  WHERE other_user_id IS NOT NULL;
CREATE INDEX exchange_codes_account_id_idx ON exchange_codes (account_id);
CREATE INDEX moderation_cases_decided_by_idx ON moderation_cases (decided_by) WHERE decided_by IS NOT NULL;
CREATE INDEX moderation_log_moderator_id_idx ON moderation_log (moderator_id);
CREATE INDEX mutes_target_id_idx ON mutes (target_id);
CREATE INDEX notifications_actor_id_idx ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_comment_id_idx ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX withdrawn_notifications_actor_id_idx ON withdrawn_notifications (actor_id);

-- In this order, two existing keys serve the purge too, at no cost to a write.
ALTER TABLE withdrawn_notifications
  DROP CONSTRAINT withdrawn_notifications_pkey,
  ADD PRIMARY KEY (recipient_id, actor_id, cause_key);
ALTER TABLE posts
  DROP CONSTRAINT posts_idempotency_key_author_id_key,
  ADD UNIQUE (author_id, idempotency_key);
