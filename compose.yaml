# Put POSTGRES_PASSWORD and SECRET_KEY in a .env file beside this one. `openssl rand -hex 32` makes each.
services:
  server:
    build: .
    restart: unless-stopped
    # Loopback only, for an HTTPS proxy on this host. Set PUBLISH_ON=0.0.0.0 to serve the shop's network.
    ports:
      - '${PUBLISH_ON:-127.0.0.1}:3000:3000'
    environment:
      DATABASE_URL: postgres://pos:${POSTGRES_PASSWORD:?set it in .env}@database/pos
      SECRET_KEY: ${SECRET_KEY:?set it in .env}
    volumes:
      - server-data:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: pos
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database-data:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '--host=127.0.0.1', '--username=pos']
      interval: 2s
      retries: 30

volumes:
  server-data:
  database-data:
