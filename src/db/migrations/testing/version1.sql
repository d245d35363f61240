-- A database as schema version 1 wrote it. Never edit or regenerate it after release.
PRAGMA auto_vacuum = FULL;
PRAGMA application_id = 1314017107;
PRAGMA user_version = 1;
CREATE TABLE networks (
    id TEXT NOT NULL PRIMARY KEY,
    ssid TEXT,
    custom_name TEXT,
    last_seen INTEGER NOT NULL,
    attributes TEXT NOT NULL
  );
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
INSERT INTO networks VALUES('00000000-0000-4000-8000-000000000002','Fibre','Home',1799410440000,'{"bssid":"3c:a6:2f:00:00:01","knownBssids":["50:c7:bf:00:00:02","3c:a6:2f:00:00:01"],"gatewayIp":"198.51.100.1","subnetCidr":"198.51.100.0/24","firstSeen":1799403240000,"firstCompletedScanAt":1799403240000,"lastCompletedScanAt":1799410440000,"sharedValues":[],"isMonitored":false}');
INSERT INTO subnet_aliases VALUES('00000000-0000-4000-8000-000000000002','198.51.100.0/24','198.51.100.1');
INSERT INTO subnet_aliases VALUES('00000000-0000-4000-8000-000000000002','192.0.2.0/24','192.0.2.1');
INSERT INTO devices VALUES(1,'00000000-0000-4000-8000-000000000003','00000000-0000-4000-8000-000000000002','00000000-0000-4000-8000-000000000003',0,1799403240000,1799403240000,'unreviewed',NULL,0,'{"macAddress":null,"estimate":{"deviceType":"router","confidence":"high","maker":null,"model":null},"lastKnownName":null,"nameIsHistorical":false,"isGateway":true,"ip":"192.0.2.1","ipHistory":[{"ip":"192.0.2.1","firstSeen":1799403240000,"lastSeen":1799403240000}],"clues":[{"source":"upnp","serviceType":null,"kind":"stableId","value":"gateway-udn","firstSeen":1799403240000,"lastSeen":1799403240000,"isConfirmed":true}],"ports":[{"port":22,"state":"closed","banner":null,"http":null},{"port":23,"state":"closed","banner":null,"http":null},{"port":53,"state":"closed","banner":null,"http":null},{"port":80,"state":"open","banner":"lighttpd","http":{"statusCode":401,"isHtml":true,"redirectsToHttps":false}},{"port":139,"state":"closed","banner":null,"http":null},{"port":443,"state":"closed","banner":null,"http":null},{"port":445,"state":"closed","banner":null,"http":null},{"port":554,"state":"closed","banner":null,"http":null},{"port":1883,"state":"closed","banner":null,"http":null},{"port":3389,"state":"closed","banner":null,"http":null},{"port":5000,"state":"closed","banner":null,"http":null},{"port":8080,"state":"closed","banner":null,"http":null},{"port":8443,"state":"closed","banner":null,"http":null},{"port":9100,"state":"closed","banner":null,"http":null}],"matchMethod":"new","customName":null,"customType":null,"note":"","confirmedState":null,"isIdentityAnswered":false,"inLastCompletedScan":false}');
INSERT INTO devices VALUES(2,'00000000-0000-4000-8000-000000000004','00000000-0000-4000-8000-000000000002','00000000-0000-4000-8000-000000000004',0,1799403240000,1799406840000,'unreviewed',NULL,0,'{"macAddress":"00:11:32:00:00:0a","estimate":{"deviceType":"storage","confidence":"medium","maker":"Synology","model":null},"lastKnownName":"vault","nameIsHistorical":false,"isGateway":false,"ip":"192.0.2.11","ipHistory":[{"ip":"192.0.2.11","firstSeen":1799406840000,"lastSeen":1799406840000},{"ip":"192.0.2.10","firstSeen":1799403240000,"lastSeen":1799403240000}],"clues":[{"source":"mdns","serviceType":null,"kind":"hostname","value":"vault","firstSeen":1799406840000,"lastSeen":1799406840000,"isConfirmed":true},{"source":"netbios","serviceType":null,"kind":"macAddress","value":"00:11:32:00:00:0a","firstSeen":1799403240000,"lastSeen":1799406840000,"isConfirmed":true},{"source":"oui","serviceType":null,"kind":"vendor","value":"Synology","firstSeen":1799403240000,"lastSeen":1799406840000,"isConfirmed":true},{"source":"mdns","serviceType":null,"kind":"hostname","value":"nas","firstSeen":1799403240000,"lastSeen":1799403240000,"isConfirmed":true,"isSuperseded":true}],"ports":[{"port":22,"state":"open","banner":"SSH-1.99-OpenSSH_3.9p1","http":null},{"port":23,"state":"closed","banner":null,"http":null},{"port":53,"state":"closed","banner":null,"http":null},{"port":80,"state":"closed","banner":null,"http":null},{"port":139,"state":"closed","banner":null,"http":null},{"port":443,"state":"closed","banner":null,"http":null},{"port":445,"state":"closed","banner":null,"http":null},{"port":554,"state":"closed","banner":null,"http":null},{"port":1883,"state":"closed","banner":null,"http":null},{"port":3389,"state":"closed","banner":null,"http":null},{"port":5000,"state":"closed","banner":null,"http":null},{"port":8080,"state":"closed","banner":null,"http":null},{"port":8443,"state":"closed","banner":null,"http":null},{"port":9100,"state":"closed","banner":null,"http":null}],"matchMethod":"mac","customName":null,"customType":null,"note":"","confirmedState":null,"isIdentityAnswered":false,"inLastCompletedScan":false}');
INSERT INTO devices VALUES(3,'00000000-0000-4000-8000-000000000005','00000000-0000-4000-8000-000000000002','00000000-0000-4000-8000-000000000005',0,1799403240000,1799406840000,'trusted',1799406840000,0,'{"macAddress":null,"estimate":{"deviceType":"printer","confidence":"low","maker":null,"model":null},"lastKnownName":"printer-1","nameIsHistorical":true,"isGateway":false,"ip":"192.0.2.30","ipHistory":[{"ip":"192.0.2.30","firstSeen":1799403240000,"lastSeen":1799406840000}],"clues":[{"source":"mdns","serviceType":null,"kind":"hostname","value":"printer-1","firstSeen":1799403240000,"lastSeen":1799403240000,"isConfirmed":true}],"ports":[{"port":22,"state":"closed","banner":null,"http":null},{"port":23,"state":"open","banner":null,"http":null},{"port":53,"state":"closed","banner":null,"http":null},{"port":80,"state":"closed","banner":null,"http":null},{"port":139,"state":"closed","banner":null,"http":null},{"port":443,"state":"closed","banner":null,"http":null},{"port":445,"state":"closed","banner":null,"http":null},{"port":554,"state":"closed","banner":null,"http":null},{"port":1883,"state":"closed","banner":null,"http":null},{"port":3389,"state":"closed","banner":null,"http":null},{"port":5000,"state":"closed","banner":null,"http":null},{"port":8080,"state":"closed","banner":null,"http":null},{"port":8443,"state":"closed","banner":null,"http":null},{"port":9100,"state":"closed","banner":null,"http":null}],"matchMethod":"ip","customName":"Büro 🖨️","customType":"printer","note":"Toner''s low\nطابعة","confirmedState":{"lastSeen":1799403240000,"macAddress":null,"lastKnownName":"printer-1","nameIsHistorical":false,"estimate":{"deviceType":"printer","confidence":"medium","maker":null,"model":null},"isGateway":false,"ip":"192.0.2.30","ipHistory":[{"ip":"192.0.2.30","firstSeen":1799403240000,"lastSeen":1799403240000}],"clues":[{"source":"mdns","serviceType":null,"kind":"hostname","value":"printer-1","firstSeen":1799403240000,"lastSeen":1799403240000,"isConfirmed":true}],"ports":[{"port":22,"state":"closed","banner":null,"http":null},{"port":23,"state":"closed","banner":null,"http":null},{"port":53,"state":"closed","banner":null,"http":null},{"port":80,"state":"closed","banner":null,"http":null},{"port":139,"state":"closed","banner":null,"http":null},{"port":443,"state":"closed","banner":null,"http":null},{"port":445,"state":"closed","banner":null,"http":null},{"port":554,"state":"closed","banner":null,"http":null},{"port":1883,"state":"closed","banner":null,"http":null},{"port":3389,"state":"closed","banner":null,"http":null},{"port":5000,"state":"closed","banner":null,"http":null},{"port":8080,"state":"closed","banner":null,"http":null},{"port":8443,"state":"closed","banner":null,"http":null},{"port":9100,"state":"open","banner":null,"http":null}],"matchMethod":"new"},"isIdentityAnswered":false,"inLastCompletedScan":false}');
INSERT INTO devices VALUES(4,'00000000-0000-4000-8000-000000000006','00000000-0000-4000-8000-000000000002','00000000-0000-4000-8000-000000000006',0,1799403240000,1799406840000,'unreviewed',NULL,1,'{"macAddress":null,"estimate":{"deviceType":"phone","confidence":"high","maker":null,"model":null},"lastKnownName":null,"nameIsHistorical":false,"isGateway":false,"ip":"192.0.2.100","ipHistory":[{"ip":"192.0.2.100","firstSeen":1799403240000,"lastSeen":1799406840000}],"clues":[],"ports":[{"port":22,"state":"inconclusive","banner":null,"http":null},{"port":23,"state":"inconclusive","banner":null,"http":null},{"port":53,"state":"inconclusive","banner":null,"http":null},{"port":80,"state":"inconclusive","banner":null,"http":null},{"port":139,"state":"inconclusive","banner":null,"http":null},{"port":443,"state":"inconclusive","banner":null,"http":null},{"port":445,"state":"inconclusive","banner":null,"http":null},{"port":554,"state":"inconclusive","banner":null,"http":null},{"port":1883,"state":"inconclusive","banner":null,"http":null},{"port":3389,"state":"inconclusive","banner":null,"http":null},{"port":5000,"state":"inconclusive","banner":null,"http":null},{"port":8080,"state":"inconclusive","banner":null,"http":null},{"port":8443,"state":"inconclusive","banner":null,"http":null},{"port":9100,"state":"inconclusive","banner":null,"http":null}],"matchMethod":"thisPhone","customName":null,"customType":null,"note":"","confirmedState":null,"isIdentityAnswered":false,"inLastCompletedScan":false}');
INSERT INTO devices VALUES(5,'00000000-0000-4000-8000-000000000008','00000000-0000-4000-8000-000000000002','00000000-0000-4000-8000-000000000008',1,1799406840000,1799406840000,'unreviewed',NULL,0,'{"macAddress":null,"estimate":{"deviceType":"computer","confidence":"low","maker":null,"model":null},"lastKnownName":"visitor-pc","nameIsHistorical":false,"isGateway":false,"ip":"192.0.2.77","ipHistory":[{"ip":"192.0.2.77","firstSeen":1799406840000,"lastSeen":1799406840000}],"clues":[{"source":"mdns","serviceType":null,"kind":"hostname","value":"visitor-pc","firstSeen":1799406840000,"lastSeen":1799406840000,"isConfirmed":true}],"ports":[{"port":22,"state":"filtered","banner":null,"http":null},{"port":23,"state":"filtered","banner":null,"http":null},{"port":53,"state":"filtered","banner":null,"http":null},{"port":80,"state":"filtered","banner":null,"http":null},{"port":139,"state":"filtered","banner":null,"http":null},{"port":443,"state":"filtered","banner":null,"http":null},{"port":445,"state":"filtered","banner":null,"http":null},{"port":554,"state":"filtered","banner":null,"http":null},{"port":1883,"state":"filtered","banner":null,"http":null},{"port":3389,"state":"filtered","banner":null,"http":null},{"port":5000,"state":"filtered","banner":null,"http":null},{"port":8080,"state":"filtered","banner":null,"http":null},{"port":8443,"state":"filtered","banner":null,"http":null},{"port":9100,"state":"filtered","banner":null,"http":null}],"matchMethod":"new","customName":null,"customType":null,"note":"","confirmedState":null,"isIdentityAnswered":false,"inLastCompletedScan":true}');
INSERT INTO devices VALUES(6,'00000000-0000-4000-8000-000000000011','00000000-0000-4000-8000-000000000002','00000000-0000-4000-8000-000000000004',0,1799410440000,1799410440000,'unreviewed',NULL,0,'{"macAddress":"00:11:32:00:00:0a","estimate":{"deviceType":"storage","confidence":"medium","maker":"Synology","model":null},"lastKnownName":"vault","nameIsHistorical":false,"isGateway":false,"ip":"198.51.100.11","ipHistory":[{"ip":"198.51.100.11","firstSeen":1799410440000,"lastSeen":1799410440000}],"clues":[{"source":"mdns","serviceType":null,"kind":"hostname","value":"vault","firstSeen":1799410440000,"lastSeen":1799410440000,"isConfirmed":true},{"source":"netbios","serviceType":null,"kind":"macAddress","value":"00:11:32:00:00:0a","firstSeen":1799410440000,"lastSeen":1799410440000,"isConfirmed":true},{"source":"oui","serviceType":null,"kind":"vendor","value":"Synology","firstSeen":1799410440000,"lastSeen":1799410440000,"isConfirmed":true}],"ports":[{"port":22,"state":"open","banner":"SSH-1.99-OpenSSH_3.9p1","http":null},{"port":23,"state":"closed","banner":null,"http":null},{"port":53,"state":"closed","banner":null,"http":null},{"port":80,"state":"closed","banner":null,"http":null},{"port":139,"state":"closed","banner":null,"http":null},{"port":443,"state":"closed","banner":null,"http":null},{"port":445,"state":"closed","banner":null,"http":null},{"port":554,"state":"closed","banner":null,"http":null},{"port":1883,"state":"closed","banner":null,"http":null},{"port":3389,"state":"closed","banner":null,"http":null},{"port":5000,"state":"closed","banner":null,"http":null},{"port":8080,"state":"closed","banner":null,"http":null},{"port":8443,"state":"closed","banner":null,"http":null},{"port":9100,"state":"closed","banner":null,"http":null}],"matchMethod":"new","customName":null,"customType":null,"note":"","confirmedState":null,"isIdentityAnswered":false,"inLastCompletedScan":true}');
INSERT INTO devices VALUES(7,'00000000-0000-4000-8000-000000000012','00000000-0000-4000-8000-000000000002','00000000-0000-4000-8000-000000000006',0,1799410440000,1799410440000,'unreviewed',NULL,1,'{"macAddress":null,"estimate":{"deviceType":"phone","confidence":"high","maker":null,"model":null},"lastKnownName":null,"nameIsHistorical":false,"isGateway":false,"ip":"198.51.100.100","ipHistory":[{"ip":"198.51.100.100","firstSeen":1799410440000,"lastSeen":1799410440000}],"clues":[],"ports":[{"port":22,"state":"inconclusive","banner":null,"http":null},{"port":23,"state":"inconclusive","banner":null,"http":null},{"port":53,"state":"inconclusive","banner":null,"http":null},{"port":80,"state":"inconclusive","banner":null,"http":null},{"port":139,"state":"inconclusive","banner":null,"http":null},{"port":443,"state":"inconclusive","banner":null,"http":null},{"port":445,"state":"inconclusive","banner":null,"http":null},{"port":554,"state":"inconclusive","banner":null,"http":null},{"port":1883,"state":"inconclusive","banner":null,"http":null},{"port":3389,"state":"inconclusive","banner":null,"http":null},{"port":5000,"state":"inconclusive","banner":null,"http":null},{"port":8080,"state":"inconclusive","banner":null,"http":null},{"port":8443,"state":"inconclusive","banner":null,"http":null},{"port":9100,"state":"inconclusive","banner":null,"http":null}],"matchMethod":"new","customName":null,"customType":null,"note":"","confirmedState":null,"isIdentityAnswered":false,"inLastCompletedScan":true}');
INSERT INTO scans VALUES(1,'00000000-0000-4000-8000-000000000001','00000000-0000-4000-8000-000000000002','192.0.2.0/24','192.0.2.1',1799403240000,1799403240000,1799403240000,'manual','completed',NULL,'[]',4,254,254,92,26,1,2,1,1,'[[8,0,10,16,[],""],[9,3,4,21,[],""]]');
INSERT INTO scans VALUES(2,'00000000-0000-4000-8000-000000000007','00000000-0000-4000-8000-000000000002','192.0.2.0/24','192.0.2.1',1799406840000,1799406840000,1799406840000,'manual','completed',NULL,'[]',4,254,254,82,26,2,0,9,1,'[[8,0,10,16,[],""],[9,3,4,23,[],""]]');
INSERT INTO scans VALUES(3,'00000000-0000-4000-8000-000000000009','00000000-0000-4000-8000-000000000002','198.51.100.0/24','198.51.100.1',1799410440000,1799410440000,1799410440000,'manual','completed',NULL,'[]',2,254,254,85,10,1,0,1,1,'[[8,0,10,16,[],""],[9,3,4,23,[],""]]');
INSERT INTO observations VALUES(1,1,'192.0.2.1',NULL,NULL,NULL,'ping',4,'new',0,'cccocccccccccc','[{"port":80,"banner":"lighttpd","http":{"statusCode":401,"isHtml":true,"redirectsToHttps":false}}]','[[0,0,10,1,[23],""],[1,0,8,1,[22],""],[2,0,6,1,[3389],""],[3,0,5,1,[139,445],""],[4,1,5,7,[80],""],[5,0,5,1,[554],""],[6,0,4,1,[1883],""],[7,0,2,1,[9100],""]]');
INSERT INTO observations VALUES(1,2,'192.0.2.10','nas','mdns:hostname','Synology','ping',4,'new',0,'occccccccccccc','[{"port":22,"banner":"SSH-1.99-OpenSSH_3.9p1","http":null}]','[[0,0,10,1,[23],""],[1,2,8,4,[22],"SSH-1.99-OpenSSH_3.9p1"],[2,0,6,1,[3389],""],[3,0,5,1,[139,445],""],[4,0,5,1,[80,5000,8080],""],[5,0,5,1,[554],""],[6,0,4,1,[1883],""],[7,0,2,1,[9100],""]]');
INSERT INTO observations VALUES(1,3,'192.0.2.30','printer-1','mdns:hostname',NULL,'ping',4,'new',0,'ccccccccccccco','[]','[[0,0,10,1,[23],""],[1,0,8,1,[22],""],[2,0,6,1,[3389],""],[3,0,5,1,[139,445],""],[4,0,5,1,[80,5000,8080],""],[5,0,5,1,[554],""],[6,0,4,1,[1883],""],[7,1,2,0,[9100],""]]');
INSERT INTO observations VALUES(1,4,'192.0.2.100',NULL,NULL,NULL,'self',NULL,'new',0,'iiiiiiiiiiiiii','[]','[]');
INSERT INTO observations VALUES(2,2,'192.0.2.11','vault','mdns:hostname','Synology','ping',4,'mac',0,'occccccccccccc','[{"port":22,"banner":"SSH-1.99-OpenSSH_3.9p1","http":null}]','[[0,0,10,1,[23],""],[1,2,8,4,[22],"SSH-1.99-OpenSSH_3.9p1"],[2,0,6,1,[3389],""],[3,0,5,1,[139,445],""],[4,0,5,1,[80,5000,8080],""],[5,0,5,1,[554],""],[6,0,4,1,[1883],""],[7,0,2,1,[9100],""]]');
INSERT INTO observations VALUES(2,3,'192.0.2.30',NULL,NULL,NULL,'ping',4,'ip',1,'cocccccccccccc','[]','[[0,2,10,0,[23],""],[1,0,8,1,[22],""],[2,0,6,1,[3389],""],[3,0,5,1,[139,445],""],[4,0,5,1,[80,5000,8080],""],[5,0,5,1,[554],""],[6,0,4,1,[1883],""],[7,0,2,1,[9100],""]]');
INSERT INTO observations VALUES(2,4,'192.0.2.100',NULL,NULL,NULL,'self',NULL,'thisPhone',0,'iiiiiiiiiiiiii','[]','[]');
INSERT INTO observations VALUES(2,5,'192.0.2.77','visitor-pc','mdns:hostname',NULL,'ping',4,'new',0,'ffffffffffffff','[]','[[0,3,10,2,[23],""],[1,3,8,2,[22],""],[2,3,6,2,[3389],""],[3,3,5,2,[139,445],""],[4,3,5,2,[80,5000,8080],""],[5,3,5,2,[554],""],[6,3,4,2,[1883],""],[7,3,2,2,[9100],""]]');
INSERT INTO observations VALUES(3,6,'198.51.100.11','vault','mdns:hostname','Synology','ping',4,'new',0,'occccccccccccc','[{"port":22,"banner":"SSH-1.99-OpenSSH_3.9p1","http":null}]','[[0,0,10,1,[23],""],[1,2,8,4,[22],"SSH-1.99-OpenSSH_3.9p1"],[2,0,6,1,[3389],""],[3,0,5,1,[139,445],""],[4,0,5,1,[80,5000,8080],""],[5,0,5,1,[554],""],[6,0,4,1,[1883],""],[7,0,2,1,[9100],""]]');
INSERT INTO observations VALUES(3,7,'198.51.100.100',NULL,NULL,NULL,'self',NULL,'new',0,'iiiiiiiiiiiiii','[]','[]');
INSERT INTO change_events VALUES(1,2,2,'renamed','nas','vault');
INSERT INTO change_events VALUES(2,2,2,'ipChanged','192.0.2.10','192.0.2.11');
INSERT INTO change_events VALUES(3,2,3,'portOpened',NULL,'23');
INSERT INTO change_events VALUES(4,2,3,'portClosed','9100',NULL);
INSERT INTO change_events VALUES(5,2,5,'added',NULL,'192.0.2.77');
INSERT INTO change_events VALUES(6,2,1,'missing','192.0.2.1',NULL);
INSERT INTO tool_results VALUES('00000000-0000-4000-8000-000000000013','00000000-0000-4000-8000-000000000002','speed',1799410500000,'wifi','{"version":1,"networkName":"Home","downMbps":248,"upMbps":41,"latencyMs":14,"server":"api.example.com","downSamples":[{"elapsedMs":8000,"mbps":248}],"upSamples":[{"elapsedMs":8000,"mbps":41}]}');
INSERT INTO tool_results VALUES('00000000-0000-4000-8000-000000000014','00000000-0000-4000-8000-000000000002','stability',1799410560000,'wifi','{"version":1,"networkName":"Home","samples":3,"lossPct":33.3,"jitterMs":null,"latencyMs":14,"pings":["untimed",14,"lost"],"server":"api.example","gateway":"noReply"}');
INSERT INTO tool_results VALUES('00000000-0000-4000-8000-000000000015','00000000-0000-4000-8000-000000000002','channels',1799410620000,'wifi','{"version":1,"networkName":"Home","accessPoints":[{"ssid":"Fibre","bssid":"3c:a6:2f:00:00:01","rssiDbm":-42,"channel":{"band":"2.4","number":6},"centerFrequencyMhz":2437,"channelWidthMhz":20,"relation":"connected"}],"currentChannel":{"band":"2.4","number":6},"observedAt":1799410500000}');
INSERT INTO tool_results VALUES('00000000-0000-4000-8000-000000000016','00000000-0000-4000-8000-000000000002','wifiInfo',1799410680000,'wifi','{"version":1,"networkName":"Home","ssid":"Fibre","bssid":"3c:a6:2f:00:00:01","rssiDbm":-42,"frequencyMhz":2437,"linkSpeedMbps":144,"hasLocationAccess":true}');
