export default `
CREATE TABLE medicines (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  rxcui TEXT,
  dose TEXT NOT NULL,
  times TEXT NOT NULL,
  startDate TEXT NOT NULL,
  endDate TEXT,
  notes TEXT,
  active INTEGER NOT NULL,
  nickname TEXT,
  schedule TEXT NOT NULL,
  pillCount REAL,
  pillsPerDose REAL NOT NULL CHECK (pillsPerDose > 0),
  refillWarned INTEGER NOT NULL,
  savedAt INTEGER NOT NULL,
  generatedThrough TEXT,
  dayLimit TEXT
);

CREATE TABLE dose_events (
  id TEXT PRIMARY KEY NOT NULL,
  medicineId TEXT NOT NULL REFERENCES medicines (id) ON DELETE CASCADE,
  scheduledAt INTEGER NOT NULL,
  status TEXT NOT NULL,
  respondedAt INTEGER,
  snoozeCount INTEGER NOT NULL CHECK (snoozeCount BETWEEN 0 AND 3),
  date TEXT NOT NULL,
  time TEXT NOT NULL,
  amount TEXT NOT NULL,
  asNeeded INTEGER NOT NULL,
  snoozedUntil INTEGER,
  promptedAt INTEGER
);
CREATE UNIQUE INDEX dose_events_once ON dose_events (medicineId, date, time) WHERE asNeeded = 0;
CREATE INDEX dose_events_by_time ON dose_events (scheduledAt);
CREATE INDEX dose_events_by_status ON dose_events (status);
CREATE INDEX dose_events_by_medicine ON dose_events (medicineId, scheduledAt)
`
