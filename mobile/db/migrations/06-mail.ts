export default `
CREATE TABLE email_accounts (
  id TEXT PRIMARY KEY NOT NULL,
  provider TEXT NOT NULL,
  address TEXT NOT NULL,
  tokenRef TEXT NOT NULL
);

CREATE TABLE mail_drafts (
  messageId TEXT PRIMARY KEY NOT NULL,
  sendId TEXT NOT NULL,
  recipient TEXT NOT NULL,
  text TEXT NOT NULL,
  unconfirmed INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
)
`
