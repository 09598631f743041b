CREATE SEQUENCE time_ordered_id_sequence MINVALUE 0 MAXVALUE 1048575 CYCLE;

-- Milliseconds since 2000 in the high bits and a counter in the low 20, so that ids sort by time.
CREATE FUNCTION create_time_ordered_id(instant timestamptz DEFAULT clock_timestamp())
RETURNS bigint LANGUAGE sql VOLATILE AS $$
  SELECT (((extract(epoch FROM instant) * 1000)::bigint - 946684800000) << 20)
    | nextval('time_ordered_id_sequence')
$$;

-- One fixed window for each limit and subject.
CREATE TABLE rate_limits (
  key text COLLATE "C" PRIMARY KEY,
  hit_count integer NOT NULL,
  expires_at timestamptz NOT NULL
) WITH (fillfactor = 70);
