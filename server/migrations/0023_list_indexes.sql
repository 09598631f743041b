-- Ranks the missing books from the index alone, already grouped.
CREATE INDEX books_request_key_idx ON books (request_key, created_by) INCLUDE (id)
  WHERE NOT is_listed AND merged_into_id IS NULL AND request_key IS NOT NULL;

CREATE INDEX blocks_user_id_id_idx ON blocks (user_id, id) INCLUDE (target_id);
CREATE INDEX mutes_user_id_id_idx ON mutes (user_id, id) INCLUDE (target_id);

-- For a reader's export and purge.
CREATE INDEX nominations_user_id_id_idx ON nominations (user_id, id);
CREATE INDEX message_reactions_user_id_message_id_idx ON message_reactions (user_id, message_id);
