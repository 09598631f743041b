-- A row without a conversation is a tombstone: it reserves the idempotency key of a message that was
-- retracted before it arrived.
ALTER TABLE messages ALTER conversation_id DROP NOT NULL;
