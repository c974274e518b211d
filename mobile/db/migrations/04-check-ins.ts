export default `
CREATE TABLE check_ins (
  id TEXT PRIMARY KEY NOT NULL,
  date TEXT NOT NULL UNIQUE,
  pain INTEGER NOT NULL CHECK (pain BETWEEN 0 AND 10),
  mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
  note TEXT,
  alerted INTEGER NOT NULL,
  alertedFor TEXT NOT NULL
)
`
