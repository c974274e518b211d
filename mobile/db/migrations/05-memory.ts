export default `
CREATE TABLE messages (
  id TEXT PRIMARY KEY NOT NULL,
  keywords TEXT NOT NULL,
  role TEXT NOT NULL,
  text TEXT NOT NULL,
  model TEXT,
  createdAt INTEGER NOT NULL,
  route TEXT NOT NULL,
  sources TEXT,
  withheld INTEGER NOT NULL
);
CREATE INDEX messages_for_models ON messages (withheld) WHERE route IN ('chat', 'search', 'memory');

CREATE TABLE memories (
  id TEXT PRIMARY KEY NOT NULL,
  keywords TEXT NOT NULL,
  kind TEXT NOT NULL,
  text TEXT NOT NULL,
  sourceMessageId TEXT,
  createdAt INTEGER NOT NULL
)
`
