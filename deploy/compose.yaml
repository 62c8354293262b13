name: roomstead

x-database-url: &database-url
  DATABASE_URL: postgres://roomstead:${POSTGRES_PASSWORD:?set it in .env}@database:5432/roomstead

services:
  database:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: roomstead
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the temporary server of the first start listens only on a Unix socket.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, roomstead]
      interval: 5s
      start_period: 60s

  server:
    build:
      context: ../server
      dockerfile: ../deploy/Dockerfile
    restart: unless-stopped
    init: true
    stop_grace_period: 25s
    cap_drop: [ALL]
    env_file: .env
    environment:
      <<: *database-url
      PUBLIC_URL: https://${PUBLIC_HOST:?set it in .env}${PUBLIC_PATH:-}
      # Docker's default address pools. The server publishes no port, so requests come only from the proxy.
      TRUST_PROXY: 172.16.0.0/12,192.168.0.0/16
    volumes:
      - objects:/data
    depends_on:
      database:
        condition: service_healthy

  proxy:
    image: nginx:stable
    restart: unless-stopped
    ports:
      - '443:443'
    environment:
      PUBLIC_PATH: ${PUBLIC_PATH:-}
    volumes:
      - ./nginx.conf.template:/etc/nginx/templates/default.conf.template:ro
      - ./certificates:/etc/nginx/certificates:ro
    depends_on:
      server:
        condition: service_healthy
        # nginx resolves the server's address only when it starts.
        restart: true

  # Runs backup.sh and restore.sh on demand, with the database's own version of pg_dump.
  maintenance:
    image: postgres:17
    profiles: [maintenance]
    working_dir: /maintenance
    environment:
      <<: *database-url
      STORAGE_DIRECTORY: /data
    volumes:
      - objects:/data
      - ./backup.sh:/maintenance/backup.sh:ro
      - ./restore.sh:/maintenance/restore.sh:ro
      - ./backups:/maintenance/backups
    depends_on:
      database:
        condition: service_healthy

volumes:
  database:
  objects:
