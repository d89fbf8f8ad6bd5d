# Starts the two databases that the server supports. Sourced by .ci/run, which sets STATE_DIRECTORY.

MARIADB_URL=mysql://root@127.0.0.1:3306
MYSQL_PREFIX=$STATE_DIRECTORY/mysql
MYSQL_DATA_DIRECTORY=$STATE_DIRECTORY/mysql-data
MYSQL_SOCKET=$STATE_DIRECTORY/mysql.sock

get_free_port() {
  node -e 'const server = net.createServer().listen(0, "127.0.0.1", () => {
    process.stdout.write(String(server.address().port));
    server.close();
  })'
}

start_mariadb() {
  if ! mariadb-admin --silent ping; then
    install -d -o mysql -g mysql /run/mysqld
    start-stop-daemon --start --oknodo --background --exec /usr/sbin/mariadbd
    for _ in {1..120}; do
      mariadb-admin --silent ping && break
      sleep 1
    done
  fi
  # A new installation admits root only through the Unix socket.
  if ! mariadb --host=127.0.0.1 --user=root --execute='DO 1' 2>/dev/null; then
    mariadb --execute="CREATE USER IF NOT EXISTS tonerly_ci@'127.0.0.1';
      GRANT ALL ON \`tonerly\_%\`.* TO tonerly_ci@'127.0.0.1'"
    MARIADB_URL=mysql://tonerly_ci@127.0.0.1:3306
  fi
}

# Starts MySQL 8.4 with encryption at rest on a free port, and sets MYSQL_URL.
start_mysql() {
  micromamba create --yes --quiet --prefix "$MYSQL_PREFIX" --channel conda-forge \
    mysql-server=8.4 mysql-client=8.4
  local port
  port=$(get_free_port)
  local mysqld=("$MYSQL_PREFIX/bin/mysqld" --no-defaults --user=root --datadir="$MYSQL_DATA_DIRECTORY")

  echo '{"read_local_manifest":true}' >"$MYSQL_PREFIX/bin/mysqld.my"
  echo '{"read_local_config":true}' >"$MYSQL_PREFIX/lib/plugin/component_keyring_file.cnf"
  "${mysqld[@]}" --initialize-insecure
  echo '{"components":"file://component_keyring_file"}' >"$MYSQL_DATA_DIRECTORY/mysqld.my"
  echo "{\"path\":\"$STATE_DIRECTORY/keyring\",\"read_only\":false}" \
    >"$MYSQL_DATA_DIRECTORY/component_keyring_file.cnf"

  "${mysqld[@]}" --daemonize --bind-address=127.0.0.1 --port="$port" --mysqlx=OFF \
    --skip-name-resolve --socket="$MYSQL_SOCKET" --pid-file="$STATE_DIRECTORY/mysql.pid" \
    --log-error="$STATE_DIRECTORY/mysql.log" --secure-file-priv=NULL \
    --character-set-server=utf8mb4 --collation-server=utf8mb4_0900_ai_ci \
    --default-table-encryption=ON --innodb-redo-log-encrypt=ON --innodb-undo-log-encrypt=ON \
    --binlog-encryption=ON || {
    cat "$STATE_DIRECTORY/mysql.log"
    return 1
  }
  "$MYSQL_PREFIX/bin/mysql" --no-defaults --user=root --socket="$MYSQL_SOCKET" \
    --execute="CREATE USER root@'127.0.0.1'; GRANT ALL ON *.* TO root@'127.0.0.1'"
  MYSQL_URL=mysql://root@127.0.0.1:$port
}

stop_mysql() {
  if [[ -S $MYSQL_SOCKET ]]; then
    "$MYSQL_PREFIX/bin/mysqladmin" --no-defaults --user=root --socket="$MYSQL_SOCKET" shutdown
  fi
}
