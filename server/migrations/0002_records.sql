-- The last feed position that a fleet has used. An upload locks the row until it commits,
-- so a fleet's positions become visible in ascending order.
CREATE TABLE feed_counters (
  fleet_id text COLLATE "C" PRIMARY KEY REFERENCES fleets,
  last_position bigint NOT NULL DEFAULT 0
);

-- The record tables have no foreign keys, which would cost a query per row. An upload checks its
-- driver, trucks and trips once, and those are never deleted.

CREATE TABLE readings (
  fleet_id text COLLATE "C" NOT NULL,
  id uuid NOT NULL,
  driver_id text COLLATE "C" NOT NULL,
  truck_id text COLLATE "C" NOT NULL,
  feed_position bigint NOT NULL,
  ts timestamptz(3) NOT NULL,
  speed_kph float8,
  fuel_pct float8,
  def_pct float8,
  engine_load_pct float8,
  coolant_c float8,
  oil_temp_c float8,
  intake_c float8,
  oil_kpa float8,
  boost_kpa float8,
  air_brake_kpa float8,
  odometer_km float8,
  engine_hours float8,
  lat float8,
  lon float8,
  rpm integer,
  PRIMARY KEY (fleet_id, id)
);

CREATE INDEX readings_feed_index ON readings (fleet_id, feed_position);
CREATE INDEX readings_truck_index ON readings (fleet_id, truck_id, ts, feed_position);

CREATE TABLE trips (
  fleet_id text COLLATE "C" NOT NULL,
  id uuid NOT NULL,
  driver_id text COLLATE "C" NOT NULL,
  truck_id text COLLATE "C" NOT NULL,
  feed_position bigint NOT NULL,
  revision integer NOT NULL,
  state text NOT NULL,
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3),
  start_odometer_km float8,
  end_odometer_km float8,
  distance_km float8 NOT NULL,
  distance_source text,
  duration_sec integer NOT NULL,
  moving_sec integer,
  idling_sec integer,
  top_speed_kph float8,
  PRIMARY KEY (fleet_id, id)
);

CREATE INDEX trips_feed_index ON trips (fleet_id, feed_position);
CREATE INDEX trips_time_index ON trips (fleet_id, started_at, id);
CREATE INDEX trips_truck_index ON trips (fleet_id, truck_id, started_at, id);
CREATE INDEX trips_driver_index ON trips (fleet_id, driver_id, started_at, id);
CREATE INDEX trips_active_index ON trips (fleet_id, started_at, id) WHERE state = 'active';

CREATE TABLE trip_points (
  fleet_id text COLLATE "C" NOT NULL,
  trip_id uuid NOT NULL,
  seq integer NOT NULL,
  feed_position bigint NOT NULL,
  ts timestamptz(3) NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  speed_kph float8,
  PRIMARY KEY (fleet_id, trip_id, seq)
);

CREATE INDEX trip_points_feed_index ON trip_points (fleet_id, feed_position);

CREATE TABLE faults (
  fleet_id text COLLATE "C" NOT NULL,
  id uuid NOT NULL,
  driver_id text COLLATE "C" NOT NULL,
  truck_id text COLLATE "C" NOT NULL,
  feed_position bigint NOT NULL,
  revision integer NOT NULL,
  spn integer NOT NULL,
  fmi integer NOT NULL,
  source_address integer NOT NULL,
  state text NOT NULL,
  first_seen timestamptz(3) NOT NULL,
  last_seen timestamptz(3) NOT NULL,
  cleared_at timestamptz(3),
  occurrences integer NOT NULL,
  PRIMARY KEY (fleet_id, id)
);

CREATE INDEX faults_feed_index ON faults (fleet_id, feed_position);
CREATE INDEX faults_time_index ON faults (fleet_id, first_seen, id);
CREATE INDEX faults_truck_index ON faults (fleet_id, truck_id, first_seen, id);
CREATE INDEX faults_driver_index ON faults (fleet_id, driver_id, first_seen, id);
CREATE INDEX faults_active_index ON faults (fleet_id, truck_id, last_seen) WHERE state = 'active';

-- Statistics make a fleet that joined since the last ANALYZE look empty, and the planner then scans
-- all of its rows to find one id. With none, it expects every fleet to be large.
ALTER TABLE readings ALTER fleet_id SET STATISTICS 0;
ALTER TABLE trips ALTER fleet_id SET STATISTICS 0;
ALTER TABLE trip_points ALTER fleet_id SET STATISTICS 0;
ALTER TABLE faults ALTER fleet_id SET STATISTICS 0;
