CREATE TABLE IF NOT EXISTS level_events (
  workspace_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  cartridge_id BINARY(16) NOT NULL,
  level_pct INT NOT NULL,
  source VARCHAR(16) NOT NULL,
  user_id BINARY(16) NOT NULL,
  at DATETIME(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  KEY by_cartridge (workspace_id, cartridge_id, at, id),
  FOREIGN KEY (workspace_id, cartridge_id) REFERENCES cartridges (workspace_id, id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
