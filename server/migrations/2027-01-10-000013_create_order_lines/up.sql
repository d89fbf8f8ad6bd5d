CREATE TABLE IF NOT EXISTS order_lines (
  workspace_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  part_number VARCHAR(60) NOT NULL,
  quantity INT NOT NULL,
  user_id BINARY(16) NOT NULL,
  at DATETIME(3) NOT NULL,
  revision BIGINT NOT NULL,
  PRIMARY KEY (workspace_id, id),
  KEY by_revision (workspace_id, revision),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
