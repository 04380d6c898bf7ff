-- One row in every table of revision 0001.
INSERT INTO api_processes VALUES (:process_id, :now);
INSERT INTO sign_in_codes VALUES ('new@example.com', 'code hash', 2, :now);
INSERT INTO users VALUES (:user_id, 'owner@example.com', 'Zoë', :now);
INSERT INTO user_sessions VALUES (:token_hash, :user_id, :now);
INSERT INTO locations VALUES (
  :location_id, '家 ''Home''', :user_id, 'America/Chicago',
  '{"dwelling": "house", "shape": "square", "floors": 2, "size": 1800, "unit": "sqft"}',
  :now, 'offline', 8, :now, :now, 'allow', NULL, NULL, NULL, NULL, '{}'
);
INSERT INTO admin_memberships VALUES (:location_id, :user_id, 'owner', :now);
INSERT INTO equipment VALUES (
  gen_random_uuid(), 'TG1', '00:00:5E:00:53:A1', 'gateway', 'os::00005E-TG1', 'token hash', NULL,
  NULL, NULL, :now, :now, NULL, '1.0', '192.0.2.1', true, true, :location_id, :now, false
);
INSERT INTO nodes VALUES (
  :node_id, :location_id, '00:00:5E:00:53:A1', 'TG1', 'gateway', 'Hall', :now, false, :now,
  'white', NULL, true, NULL
);
INSERT INTO profiles VALUES (:profile_id, :location_id, 'Kids', :now, false, NULL, NULL);
INSERT INTO pause_schedules VALUES (
  gen_random_uuid(), :profile_id, 'Bedtime', '{0,1}', '21:00', '07:00', true, :now
);
INSERT INTO wifi_configs VALUES (:location_id, 'Home;Net', :encrypted_password, :now);
INSERT INTO wifi_changes VALUES (
  :change_id, :location_id, 'Home;Net', NULL, 'applied', NULL, :now, :now
);
INSERT INTO devices VALUES (
  :device_id, :location_id, '00:00:5E:00:53:B1', 'ipad', 'vendor', false, 'Tablet', 'tablet', true,
  true, true, :now, :now, NULL, :node_id, false, '5', -60, '192.168.1.2', :profile_id, true, NULL,
  NULL, false
);
INSERT INTO device_daily_usage VALUES (:device_id, current_date, 5000000000, 1000);
INSERT INTO device_latest_readings VALUES (:device_id, :now, 'link', 18446744073709551615, 1);
INSERT INTO device_merge_dismissals VALUES (:device_id, :device_id);
INSERT INTO device_signal_samples VALUES (:device_id, :now, -60);
