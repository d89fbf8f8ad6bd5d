CREATE TABLE IF NOT EXISTS sign_in_codes (
  email VARCHAR(254) NOT NULL,
  code_hmac BINARY(32),
  expires_at DATETIME(3) NOT NULL,
  attempt_count INT NOT NULL,
  window_started_at DATETIME(3) NOT NULL,
  request_count INT NOT NULL,
  PRIMARY KEY (email)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
