CREATE TABLE IF NOT EXISTS workspaces (
  id BINARY(16) NOT NULL,
  owner_user_id BINARY(16) NOT NULL,
  plan VARCHAR(16) NOT NULL,
  pro_expires_at DATETIME(3),
  currency VARCHAR(3) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  revision BIGINT NOT NULL,
  PRIMARY KEY (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
