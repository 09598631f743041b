-- The id of the last message holds its time.
ALTER TABLE conversations DROP last_message_at;
