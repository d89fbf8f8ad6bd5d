CREATE TABLE IF NOT EXISTS queued_mails (
  workspace_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  member_id BINARY(16) NOT NULL,
  subject TEXT NOT NULL,
  body MEDIUMTEXT NOT NULL,
  unsubscribe_url TEXT,
  attempt_count INT NOT NULL,
  next_attempt_at DATETIME(3) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  KEY by_next_attempt (next_attempt_at),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members (workspace_id, id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
