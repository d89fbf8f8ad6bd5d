CREATE TABLE IF NOT EXISTS pending_alerts (
  workspace_id BINARY(16) NOT NULL,
  cartridge_id BINARY(16) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (workspace_id, cartridge_id),
  KEY by_creation (created_at),
  FOREIGN KEY (workspace_id, cartridge_id) REFERENCES cartridges (workspace_id, id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
