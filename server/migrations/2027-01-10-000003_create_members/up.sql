CREATE TABLE IF NOT EXISTS members (
  workspace_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  user_id BINARY(16),
  email VARCHAR(254) NOT NULL,
  role VARCHAR(16) NOT NULL,
  status VARCHAR(16) NOT NULL,
  email_alerts BOOLEAN NOT NULL,
  created_at DATETIME(3) NOT NULL,
  revision BIGINT NOT NULL,
  PRIMARY KEY (workspace_id, id),
  UNIQUE KEY by_user (user_id),
  UNIQUE KEY by_email (email, workspace_id),
  KEY by_revision (workspace_id, revision),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
