-- Null for an invite that predates the column. It is deleted when any admin of its club loses the role.
ALTER TABLE club_invites ADD created_by bigint REFERENCES users;
CREATE INDEX club_invites_created_by_idx ON club_invites (created_by);

-- Readmitting such a reader returns them to 'left', not to 'active'.
ALTER TABLE memberships ADD is_removed_after_leaving boolean NOT NULL DEFAULT false;

-- An admin closed the room, so it does not run past ends_at.
ALTER TABLE events ADD is_meeting_ended boolean NOT NULL DEFAULT false;

UPDATE events SET is_cancelled = true, next_reminder_at = NULL
WHERE ends_at > now() AND club_id IN (SELECT id FROM clubs WHERE is_archived);
