/**
 * `id` is an entity's UUID. Rows that every scan adds refer to the smaller integer keys instead.
 * `scan_key` also orders the scans, which a timestamp cannot do after a clock change.
 * `attributes` is a JSON object with the remaining fields of the entity.
 */
export const INITIAL_SCHEMA = `
  CREATE TABLE networks (
    id TEXT NOT NULL PRIMARY KEY,
    ssid TEXT,
    custom_name TEXT,
    last_seen INTEGER NOT NULL,
    attributes TEXT NOT NULL
  );

  -- The subnets of networks that the user marked as the same. A scan on any of them joins it.
  CREATE TABLE subnet_aliases (
    network_id TEXT NOT NULL REFERENCES networks ON DELETE CASCADE,
    subnet_cidr TEXT NOT NULL,
    gateway_ip TEXT
  );
  CREATE INDEX subnet_aliases_by_network ON subnet_aliases (network_id);

  CREATE TABLE devices (
    device_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    network_id TEXT NOT NULL REFERENCES networks ON DELETE CASCADE,
    -- The record that this one was merged into, or its own id.
    primary_id TEXT NOT NULL REFERENCES devices (id),
    deleted INTEGER NOT NULL,
    first_seen INTEGER NOT NULL,
    last_seen INTEGER NOT NULL,
    review_status TEXT NOT NULL,
    unconfirmed_since INTEGER,
    is_this_phone INTEGER NOT NULL,
    attributes TEXT NOT NULL
  );
  CREATE INDEX devices_by_network ON devices (network_id, deleted);
  CREATE INDEX devices_by_primary ON devices (primary_id);
  CREATE INDEX merged_devices ON devices (primary_id, id) WHERE primary_id != id;

  CREATE TABLE scans (
    scan_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    network_id TEXT NOT NULL REFERENCES networks ON DELETE CASCADE,
    subnet_cidr TEXT NOT NULL,
    gateway_ip TEXT,
    started_at INTEGER NOT NULL,
    observed_at INTEGER NOT NULL,
    ended_at INTEGER,
    trigger TEXT NOT NULL,
    status TEXT NOT NULL,
    failure_reason TEXT,
    hints TEXT NOT NULL,
    observation_count INTEGER NOT NULL,
    hosts_probed INTEGER NOT NULL,
    hosts_total INTEGER NOT NULL,
    score INTEGER,
    checks_run INTEGER NOT NULL,
    checks_failed INTEGER NOT NULL,
    checks_warned INTEGER NOT NULL,
    checks_inconclusive INTEGER NOT NULL,
    rules_version INTEGER NOT NULL,
    network_checks TEXT NOT NULL
  );
  CREATE INDEX scans_by_network ON scans (network_id);
  CREATE INDEX scans_by_time ON scans (started_at);
  CREATE INDEX scans_by_observation_time ON scans (observed_at);
  CREATE INDEX running_scans ON scans (status) WHERE status = 'running';

  CREATE TABLE observations (
    scan_key INTEGER NOT NULL REFERENCES scans ON DELETE CASCADE,
    device_key INTEGER NOT NULL REFERENCES devices ON DELETE CASCADE,
    ip TEXT NOT NULL,
    resolved_name TEXT,
    name_source TEXT,
    vendor_clue TEXT,
    response_method TEXT NOT NULL,
    rtt_ms INTEGER,
    match_method TEXT NOT NULL,
    identity_unconfirmed INTEGER NOT NULL,
    port_states TEXT NOT NULL,
    port_details TEXT NOT NULL,
    checks TEXT NOT NULL,
    PRIMARY KEY (scan_key, device_key)
  ) WITHOUT ROWID;
  CREATE INDEX observations_by_device ON observations (device_key);

  CREATE TABLE change_events (
    event_key INTEGER PRIMARY KEY,
    scan_key INTEGER NOT NULL REFERENCES scans ON DELETE CASCADE,
    device_key INTEGER NOT NULL REFERENCES devices ON DELETE CASCADE,
    kind TEXT NOT NULL,
    before_value TEXT,
    after_value TEXT
  );
  CREATE INDEX change_events_by_scan ON change_events (scan_key);
  CREATE INDEX change_events_by_device ON change_events (device_key);

  CREATE TABLE tool_results (
    id TEXT NOT NULL PRIMARY KEY,
    -- Null on mobile data, and on a Wi-Fi that has no saved network.
    network_id TEXT REFERENCES networks ON DELETE CASCADE,
    kind TEXT NOT NULL,
    measured_at INTEGER NOT NULL,
    connection_type TEXT NOT NULL,
    payload TEXT NOT NULL
  );
  CREATE INDEX tool_results_by_network ON tool_results (network_id);
  CREATE INDEX tool_results_by_time ON tool_results (measured_at);
  CREATE INDEX tool_results_by_kind ON tool_results (kind, measured_at);

  -- Events are stored per record, so that unmerging loses nothing. A merged device was added
  -- only with its earliest record, and is missing only if none of its records responded.
  CREATE VIEW visible_change_events AS
    SELECT event.*, device.primary_id, device.deleted
    FROM change_events AS event
    JOIN devices AS device USING (device_key)
    WHERE CASE event.kind
      WHEN 'added' THEN NOT EXISTS (
        SELECT 1 FROM devices AS sibling
        WHERE sibling.primary_id = device.primary_id AND sibling.first_seen < device.first_seen
      )
      WHEN 'missing' THEN NOT EXISTS (
        SELECT 1 FROM observations
        WHERE scan_key = event.scan_key
          AND device_key IN (SELECT device_key FROM devices WHERE primary_id = device.primary_id)
      )
      ELSE TRUE
    END;
`;
