-- Every key leads with fleet_id, so that the tables can be distributed by fleet.
-- Ids use the "C" collation: it compares fastest, and orders alike on every host.

CREATE TABLE fleets (
  fleet_id text COLLATE "C" PRIMARY KEY,
  -- fleet_id as sign-in compares it, without letter case.
  normalized_id text COLLATE "C" NOT NULL UNIQUE,
  name text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE api_keys (
  fleet_id text COLLATE "C" NOT NULL REFERENCES fleets,
  id uuid NOT NULL,
  key_hash bytea NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (fleet_id, id)
);

CREATE TABLE trucks (
  fleet_id text COLLATE "C" NOT NULL REFERENCES fleets,
  id text COLLATE "C" NOT NULL,
  unit_number text NOT NULL,
  make text NOT NULL,
  model text NOT NULL,
  year integer NOT NULL,
  vin text COLLATE "C" NOT NULL,
  gateway_id text COLLATE "C" NOT NULL,
  PRIMARY KEY (fleet_id, id),
  CONSTRAINT trucks_vin_key UNIQUE (fleet_id, vin),
  CONSTRAINT trucks_gateway_id_key UNIQUE (fleet_id, gateway_id)
);

CREATE TABLE drivers (
  fleet_id text COLLATE "C" NOT NULL REFERENCES fleets,
  id text COLLATE "C" NOT NULL,
  username text NOT NULL,
  normalized_username text COLLATE "C" NOT NULL,
  -- Null until the fleet sets a password.
  password_hash text,
  display_name text NOT NULL,
  driver_code text NOT NULL,
  is_active boolean NOT NULL,
  assigned_truck_id text COLLATE "C",
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  last_sync_at timestamptz(3),
  PRIMARY KEY (fleet_id, id),
  CONSTRAINT drivers_username_key UNIQUE (fleet_id, normalized_username),
  FOREIGN KEY (fleet_id, assigned_truck_id) REFERENCES trucks
);

-- Every truck that is or was assigned to a driver. A phone may upload days after a reassignment.
CREATE TABLE assignments (
  fleet_id text COLLATE "C" NOT NULL,
  driver_id text COLLATE "C" NOT NULL,
  truck_id text COLLATE "C" NOT NULL,
  PRIMARY KEY (fleet_id, driver_id, truck_id),
  FOREIGN KEY (fleet_id, driver_id) REFERENCES drivers,
  FOREIGN KEY (fleet_id, truck_id) REFERENCES trucks
);

CREATE TABLE sessions (
  fleet_id text COLLATE "C" NOT NULL,
  id uuid NOT NULL,
  driver_id text COLLATE "C" NOT NULL,
  token_hash bytea NOT NULL,
  previous_token_hash bytea,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (fleet_id, id),
  FOREIGN KEY (fleet_id, driver_id) REFERENCES drivers
);

CREATE INDEX sessions_driver_index ON sessions (fleet_id, driver_id);

-- rate-limiter-flexible fixes these columns. An attempt may name a fleet that does not exist.
CREATE TABLE login_failures (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
