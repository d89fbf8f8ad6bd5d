CREATE TABLE IF NOT EXISTS rate_limits (
  id BINARY(32) NOT NULL,
  window_ends_at DATETIME(3) NOT NULL,
  request_count INT NOT NULL,
  PRIMARY KEY (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
