# Settings come from .env. See docs/operators.md.
services:
  server:
    build:
      context: .
      args:
        EXPO_PUBLIC_SENTRY_DSN: ${EXPO_PUBLIC_SENTRY_DSN:-}
    env_file: .env
    environment:
      DATABASE_URL: postgres://league:${POSTGRES_PASSWORD}@database/league
      HOST: 0.0.0.0
      PORT: 3000
      PHOTO_DIR: /photos
      # The port is open to this computer only, for its TLS proxy.
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-1}
    ports:
      - 127.0.0.1:${PORT:-3000}:3000
    volumes:
      - photos:/photos
    depends_on:
      database:
        condition: service_healthy
    restart: unless-stopped
    stop_grace_period: 1m

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: league
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env, to letters and digits}
      # Backups are made and restored from this container, which has PostgreSQL's tools.
      DATABASE_URL: postgres:///league?user=league
      PHOTO_DIR: /photos
    volumes:
      - database:/var/lib/postgresql/data
      - photos:/photos
      - ./.data/backup:/backup
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username league
      interval: 5s
      retries: 12
    restart: unless-stopped

volumes:
  database:
  photos:
