const RECORD_COLUMNS = `
  owner_id TEXT NOT NULL,
  id TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  stamps TEXT NOT NULL`;

/** Each record table has the columns of its kind's fields; lists are JSON and flags are 0 or 1. */
export const INITIAL_SCHEMA = `
CREATE TABLE profiles (
  ${RECORD_COLUMNS},
  sports TEXT NOT NULL,
  experience TEXT,
  weekly_hours INTEGER,
  weight_kg REAL,
  threshold_pace_sec_per_km REAL,
  swim_threshold_pace_sec_per_km REAL,
  ftp_w INTEGER,
  threshold_hr INTEGER,
  units TEXT NOT NULL,
  PRIMARY KEY (owner_id, id)
);

CREATE TABLE zones (
  ${RECORD_COLUMNS},
  sport TEXT NOT NULL,
  metric TEXT NOT NULL,
  "index" INTEGER NOT NULL,
  lower REAL NOT NULL,
  upper REAL NOT NULL,
  PRIMARY KEY (owner_id, id)
);

CREATE TABLE planned_races (
  ${RECORD_COLUMNS},
  name TEXT NOT NULL,
  date TEXT NOT NULL,
  sport TEXT NOT NULL,
  distance_km REAL NOT NULL,
  disciplines TEXT NOT NULL,
  legs_are_totals INTEGER NOT NULL,
  start_time TEXT,
  time_zone TEXT,
  cutoff_min INTEGER,
  ascent_m REAL,
  city TEXT,
  country TEXT,
  lat REAL,
  lon REAL,
  catalogue_race_id TEXT,
  catalogue_version INTEGER,
  status TEXT NOT NULL,
  goal_type TEXT NOT NULL,
  goal_time_sec INTEGER,
  result_time_sec INTEGER,
  priority TEXT NOT NULL,
  active_plan_id TEXT,
  keeps_workouts INTEGER NOT NULL,
  is_date_confirmed INTEGER NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX planned_races_by_date ON planned_races (owner_id, date);

CREATE TABLE courses (
  ${RECORD_COLUMNS},
  planned_race_id TEXT NOT NULL,
  source TEXT NOT NULL,
  leg_index INTEGER NOT NULL,
  points TEXT NOT NULL,
  total_km REAL NOT NULL,
  ascent_m REAL NOT NULL,
  checkpoints TEXT NOT NULL,
  credit TEXT,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX courses_by_race ON courses (owner_id, planned_race_id);

CREATE TABLE training_plans (
  ${RECORD_COLUMNS},
  planned_race_id TEXT NOT NULL,
  created_at TEXT NOT NULL,
  start_date TEXT NOT NULL,
  blocks TEXT NOT NULL,
  warnings TEXT NOT NULL,
  verdict TEXT,
  request TEXT,
  previous_plan_id TEXT,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX training_plans_by_race ON training_plans (owner_id, planned_race_id);

CREATE TABLE workouts (
  ${RECORD_COLUMNS},
  plan_id TEXT,
  date TEXT NOT NULL,
  sport TEXT NOT NULL,
  title TEXT NOT NULL,
  steps TEXT NOT NULL,
  est_duration_min REAL NOT NULL,
  est_load REAL NOT NULL,
  status TEXT NOT NULL,
  activity_id TEXT,
  purpose TEXT NOT NULL,
  note TEXT NOT NULL,
  is_edited INTEGER NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX workouts_by_date ON workouts (owner_id, date);
CREATE INDEX workouts_by_plan ON workouts (owner_id, plan_id, date);
CREATE INDEX workouts_by_activity ON workouts (owner_id, activity_id);

CREATE TABLE activities (
  ${RECORD_COLUMNS},
  provider TEXT NOT NULL,
  external_id TEXT NOT NULL,
  start_time TEXT NOT NULL,
  local_date TEXT,
  sport TEXT NOT NULL,
  duration_sec REAL NOT NULL,
  distance_m REAL NOT NULL,
  load REAL NOT NULL,
  zone_sec TEXT NOT NULL,
  utc_offset_min INTEGER,
  title TEXT NOT NULL,
  device_name TEXT NOT NULL,
  avg_hr REAL,
  avg_power_w REAL,
  elapsed_sec REAL,
  ascent_m REAL,
  weighted_power_w REAL,
  effort TEXT,
  laps TEXT NOT NULL,
  has_samples INTEGER NOT NULL,
  load_source TEXT NOT NULL,
  intensity_factor REAL,
  zone_distributions TEXT NOT NULL,
  duplicate_of_id TEXT,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX activities_by_local_date ON activities (owner_id, local_date);
CREATE INDEX activities_by_start_time ON activities (owner_id, start_time);
CREATE INDEX activities_by_sport ON activities (owner_id, sport, local_date);

CREATE TABLE activity_samples (
  owner_id TEXT NOT NULL,
  activity_id TEXT NOT NULL,
  encoded_columns TEXT NOT NULL,
  PRIMARY KEY (owner_id, activity_id)
);

CREATE TABLE readiness_days (
  ${RECORD_COLUMNS},
  date TEXT NOT NULL,
  readiness_score INTEGER,
  sleep_score INTEGER,
  sleep_sec INTEGER,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX readiness_days_by_date ON readiness_days (owner_id, date);

CREATE TABLE pacing_plans (
  ${RECORD_COLUMNS},
  planned_race_id TEXT NOT NULL,
  effort_type TEXT NOT NULL,
  effort_value REAL NOT NULL,
  sport_efforts TEXT NOT NULL,
  target_finish_sec REAL,
  transition_sec TEXT NOT NULL,
  steep_ground_pct REAL NOT NULL,
  fade_pct REAL NOT NULL,
  includes_stops INTEGER NOT NULL,
  uses_suggested_efforts INTEGER NOT NULL,
  top_speed_mps REAL NOT NULL,
  flat_leg_checkpoints TEXT NOT NULL,
  segments TEXT NOT NULL,
  finish_sec REAL NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX pacing_plans_by_race ON pacing_plans (owner_id, planned_race_id);

CREATE TABLE nutrition_plans (
  ${RECORD_COLUMNS},
  planned_race_id TEXT NOT NULL,
  duration_min REAL NOT NULL,
  intensity TEXT NOT NULL,
  sweat TEXT NOT NULL,
  hourly TEXT NOT NULL,
  duration_source TEXT NOT NULL,
  weight_kg REAL,
  carb_grams_per_hour REAL,
  sweat_loss_ml_per_hour REAL,
  uses_caffeine INTEGER NOT NULL,
  legs TEXT NOT NULL,
  aid_stations TEXT NOT NULL,
  product_ids TEXT NOT NULL,
  hour_edits TEXT NOT NULL,
  added_items TEXT NOT NULL,
  removed_items TEXT NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX nutrition_plans_by_race ON nutrition_plans (owner_id, planned_race_id);

CREATE TABLE fuel_products (
  ${RECORD_COLUMNS},
  name TEXT NOT NULL,
  carb_g REAL NOT NULL,
  fluid_ml REAL NOT NULL,
  sodium_mg REAL NOT NULL,
  caffeine_mg REAL NOT NULL,
  PRIMARY KEY (owner_id, id)
);

CREATE TABLE checklist_items (
  ${RECORD_COLUMNS},
  planned_race_id TEXT NOT NULL,
  text TEXT NOT NULL,
  done INTEGER NOT NULL,
  kind TEXT NOT NULL,
  due_at TEXT,
  section TEXT NOT NULL,
  days_before_race INTEGER,
  done_at TEXT,
  product_id TEXT,
  packed_count INTEGER NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX checklist_items_by_race ON checklist_items (owner_id, planned_race_id);

CREATE TABLE saved_locations (
  ${RECORD_COLUMNS},
  planned_race_id TEXT NOT NULL,
  name TEXT NOT NULL,
  category TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX saved_locations_by_race ON saved_locations (owner_id, planned_race_id);

CREATE TABLE posters (
  ${RECORD_COLUMNS},
  subject_type TEXT NOT NULL,
  subject_id TEXT NOT NULL,
  template TEXT NOT NULL,
  image_uri TEXT NOT NULL,
  size TEXT NOT NULL,
  athlete_name TEXT NOT NULL,
  milestone TEXT,
  PRIMARY KEY (owner_id, id)
);

CREATE TABLE outbox (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  owner_id TEXT NOT NULL,
  record_key TEXT NOT NULL,
  kind TEXT NOT NULL,
  record_id TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  device_time_ms REAL NOT NULL,
  previous_stamp TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'pending',
  refusal_code TEXT,
  acknowledgement_count INTEGER NOT NULL DEFAULT 0,
  fields TEXT NOT NULL
);
CREATE INDEX outbox_by_status ON outbox (owner_id, status);
CREATE INDEX outbox_by_record ON outbox (owner_id, record_key);

CREATE TABLE server_copies (
  owner_id TEXT NOT NULL,
  record_key TEXT NOT NULL,
  record TEXT NOT NULL,
  PRIMARY KEY (owner_id, record_key)
);

CREATE TABLE catalogue_summaries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  sport TEXT NOT NULL,
  country TEXT NOT NULL,
  search_text TEXT NOT NULL,
  summary TEXT NOT NULL
);
CREATE INDEX catalogue_summaries_by_date ON catalogue_summaries (date, id);

CREATE TABLE key_values (
  owner_id TEXT NOT NULL,
  key TEXT NOT NULL,
  value TEXT NOT NULL,
  PRIMARY KEY (owner_id, key)
);
`;
