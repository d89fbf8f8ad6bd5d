CREATE TABLE IF NOT EXISTS tombstones (
  workspace_id BINARY(16) NOT NULL,
  kind VARCHAR(16) NOT NULL,
  id BINARY(16) NOT NULL,
  revision BIGINT NOT NULL,
  PRIMARY KEY (workspace_id, kind, id),
  KEY by_revision (workspace_id, revision),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
