export default `
CREATE TABLE coordinators (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  phone TEXT NOT NULL,
  email TEXT,
  alertFalls INTEGER NOT NULL,
  alertCheckins INTEGER NOT NULL,
  alertMissedDoses INTEGER NOT NULL,
  alertSilence INTEGER NOT NULL,
  linkedAccountId TEXT,
  linkEnded INTEGER NOT NULL
);

CREATE TABLE alerts (
  id TEXT PRIMARY KEY NOT NULL,
  clientId TEXT,
  coordinatorId TEXT NOT NULL,
  kind TEXT NOT NULL,
  message TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  status TEXT NOT NULL,
  incidentId TEXT NOT NULL,
  sms TEXT NOT NULL,
  push TEXT
);
CREATE INDEX alerts_by_incident ON alerts (incidentId);

CREATE TABLE fall_events (
  id TEXT PRIMARY KEY NOT NULL,
  detectedAt INTEGER NOT NULL,
  confidence REAL NOT NULL,
  outcome TEXT,
  alertIds TEXT NOT NULL
);

CREATE TABLE incidents (
  id TEXT PRIMARY KEY NOT NULL,
  kind TEXT NOT NULL,
  details TEXT NOT NULL,
  stage TEXT NOT NULL,
  happenedAt INTEGER NOT NULL,
  dueAt INTEGER NOT NULL,
  troubled INTEGER NOT NULL,
  status TEXT,
  acceptedAt INTEGER,
  fromHold INTEGER NOT NULL,
  seenBy TEXT,
  failed INTEGER NOT NULL,
  allClear TEXT,
  alarmStopped INTEGER NOT NULL,
  dismissed INTEGER NOT NULL,
  told TEXT
);

CREATE TABLE alert_state (
  id INTEGER PRIMARY KEY NOT NULL CHECK (id = 1),
  shared TEXT,
  sharedAs TEXT,
  revision INTEGER NOT NULL,
  filed TEXT NOT NULL,
  behind INTEGER NOT NULL,
  dosesCountFrom INTEGER NOT NULL,
  dosesCheckedTo INTEGER NOT NULL,
  lastSeenAt INTEGER NOT NULL
)
`
