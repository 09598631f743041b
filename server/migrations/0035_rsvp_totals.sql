-- An event's answers, counted by triggers, so that reading an event costs the same in any club.
CREATE TABLE rsvp_totals (
  event_id bigint PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  going_count integer NOT NULL,
  maybe_count integer NOT NULL,
  no_count integer NOT NULL
);

-- Adds the transition table changed_rsvps with the sign in the trigger's argument.
CREATE FUNCTION add_to_rsvp_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  sign integer := TG_ARGV[0];
BEGIN
  INSERT INTO rsvp_totals AS total (event_id, going_count, maybe_count, no_count)
  SELECT event_id,
    sign * count(*) FILTER (WHERE answer = 'going'),
    sign * count(*) FILTER (WHERE answer = 'maybe'),
    sign * count(*) FILTER (WHERE answer = 'no')
  FROM changed_rsvps GROUP BY event_id ORDER BY event_id
  ON CONFLICT (event_id) DO UPDATE SET
    going_count = total.going_count + excluded.going_count,
    maybe_count = total.maybe_count + excluded.maybe_count,
    no_count = total.no_count + excluded.no_count;
  RETURN NULL;
END $$;

CREATE TRIGGER add_inserted_rsvps AFTER INSERT ON rsvps REFERENCING NEW TABLE AS changed_rsvps
  EXECUTE FUNCTION add_to_rsvp_totals('1');
CREATE TRIGGER add_updated_rsvps AFTER UPDATE ON rsvps REFERENCING NEW TABLE AS changed_rsvps
  EXECUTE FUNCTION add_to_rsvp_totals('1');
CREATE TRIGGER subtract_updated_rsvps AFTER UPDATE ON rsvps REFERENCING OLD TABLE AS changed_rsvps
  EXECUTE FUNCTION add_to_rsvp_totals('-1');
CREATE TRIGGER subtract_deleted_rsvps AFTER DELETE ON rsvps REFERENCING OLD TABLE AS changed_rsvps
  EXECUTE FUNCTION add_to_rsvp_totals('-1');

INSERT INTO rsvp_totals (event_id, going_count, maybe_count, no_count)
SELECT event_id,
  count(*) FILTER (WHERE answer = 'going'),
  count(*) FILTER (WHERE answer = 'maybe'),
  count(*) FILTER (WHERE answer = 'no')
FROM rsvps GROUP BY event_id;
