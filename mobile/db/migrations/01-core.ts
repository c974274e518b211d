export default `
CREATE TABLE profiles (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  preferredName TEXT NOT NULL,
  birthYear INTEGER,
  speechRate REAL NOT NULL CHECK (speechRate BETWEEN 0.5 AND 1.5),
  wakeEnabled INTEGER NOT NULL,
  searchEnabled INTEGER NOT NULL,
  modelPref TEXT NOT NULL,
  checkinTime TEXT NOT NULL,
  proactive INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  town TEXT,
  setupFinishedAt INTEGER,
  shareTrends INTEGER NOT NULL,
  painThreshold INTEGER NOT NULL,
  moodThreshold INTEGER NOT NULL,
  moodDropThreshold INTEGER NOT NULL,
  awayUntil TEXT,
  calendarCopy INTEGER NOT NULL
);

CREATE TABLE appointments (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL,
  startAt INTEGER NOT NULL,
  location TEXT,
  notes TEXT
);
CREATE INDEX appointments_by_start ON appointments (startAt);

CREATE TABLE reminders (
  id TEXT PRIMARY KEY NOT NULL,
  appointmentId TEXT NOT NULL REFERENCES appointments (id) ON DELETE CASCADE,
  offsetMin INTEGER NOT NULL CHECK (offsetMin IN (1440, 120, 30)),
  fireAt INTEGER NOT NULL,
  notificationId TEXT NOT NULL,
  status TEXT NOT NULL
);
CREATE INDEX reminders_by_appointment ON reminders (appointmentId);
CREATE INDEX reminders_by_status ON reminders (status, fireAt);

CREATE TABLE calendar_copies (
  appointmentId TEXT PRIMARY KEY NOT NULL,
  eventId TEXT NOT NULL,
  copied TEXT NOT NULL
);

CREATE TABLE sent_log (
  id INTEGER PRIMARY KEY NOT NULL,
  sentAt INTEGER NOT NULL,
  kind TEXT NOT NULL
);
CREATE INDEX sent_log_by_time ON sent_log (sentAt)
`
