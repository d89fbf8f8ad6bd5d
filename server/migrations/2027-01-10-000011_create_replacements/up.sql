CREATE TABLE IF NOT EXISTS replacements (
  workspace_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  cartridge_id BINARY(16) NOT NULL,
  part_number VARCHAR(60) NOT NULL,
  replaced_on DATE NOT NULL,
  cost DECIMAL(11, 2),
  note VARCHAR(500),
  resets_level BOOLEAN NOT NULL,
  user_id BINARY(16) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  field_timestamps VARCHAR(512) NOT NULL,
  revision BIGINT NOT NULL,
  PRIMARY KEY (workspace_id, id),
  KEY by_cartridge (workspace_id, cartridge_id),
  KEY by_revision (workspace_id, revision),
  FOREIGN KEY (workspace_id, cartridge_id) REFERENCES cartridges (workspace_id, id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
