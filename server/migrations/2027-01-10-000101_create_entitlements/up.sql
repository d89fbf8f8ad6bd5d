CREATE TABLE IF NOT EXISTS entitlements (
  id BINARY(32) NOT NULL,
  workspace_id BINARY(16) NOT NULL,
  expires_at DATETIME(3),
  PRIMARY KEY (id),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
