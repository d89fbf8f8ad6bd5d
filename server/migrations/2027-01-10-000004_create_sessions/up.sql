CREATE TABLE IF NOT EXISTS sessions (
  workspace_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  member_id BINARY(16) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  last_used_at DATETIME(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  KEY by_last_use (last_used_at),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members (workspace_id, id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
