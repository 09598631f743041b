-- Work for each member of a club, or each attendee of an event, that a committed write still owes.
-- The last batch deletes the row.
CREATE TABLE fanouts (
  -- Memberships and RSVPs with a higher id began after the cause.
  id bigint NOT NULL DEFAULT create_time_ordered_id(),
  -- Rows with the same name and subject_id run in the order of their ids.
  subject_id bigint NOT NULL,
  -- The id of the last membership or RSVP that a committed batch covered.
  cursor_id bigint NOT NULL DEFAULT 0,
  name text COLLATE "C" NOT NULL,
  payload jsonb NOT NULL,
  PRIMARY KEY (name, subject_id, id)
);
