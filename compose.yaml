# Settings go in .env beside this file: see docs/hosting.md.
name: fieldday

services:
  server:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
      DATABASE_URL: postgres://fieldday@database/fieldday
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      # A proxy on the host arrives from Docker's own network.
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-uniquelocal}
    ports:
      - 127.0.0.1:4000:4000
    volumes:
      - files:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgis/postgis:17-3.5
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: fieldday
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, since the image's first start answers on its socket before it is ready.
      test: pg_isready -h 127.0.0.1 -U fieldday
      interval: 5s
      retries: 24

volumes:
  database:
  files:
