# The server and a one-member replica set. Put nginx.conf in front of it on the host, for HTTPS.
name: latchkey

services:
  server:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    init: true
    depends_on:
      database:
        condition: service_healthy
    environment:
      LATCHKEY_PUBLIC_URL: ${LATCHKEY_PUBLIC_URL:?Set the site's address}
      LATCHKEY_SMTP_URL: ${LATCHKEY_SMTP_URL:?Set the mail server}
      LATCHKEY_MAIL_FROM: ${LATCHKEY_MAIL_FROM:?Set the sender of mail}
      LATCHKEY_DB_URI: mongodb://latchkey:${DB_PASSWORD:?Set a password of letters and digits}@database/latchkey?replicaSet=latchkey&authSource=admin
      # Requests from the host's nginx arrive from this network's gateway.
      LATCHKEY_TRUSTED_PROXIES: 172.29.40.1
    ports:
      - 127.0.0.1:4000:4000
    networks: [front, back]

  database:
    image: mongo:8
    restart: unless-stopped
    environment:
      MONGO_INITDB_ROOT_USERNAME: latchkey
      MONGO_INITDB_ROOT_PASSWORD: ${DB_PASSWORD}
    # A replica set with passwords needs a key file, even with one member.
    entrypoint:
      - sh
      - -c
      - |
        install -o mongodb -m 400 /dev/null /etc/mongo.key && head -c 96 /dev/urandom | base64 > /etc/mongo.key
        exec docker-entrypoint.sh mongod --replSet latchkey --keyFile /etc/mongo.key --bind_ip_all --slowOpSampleRate 0
    healthcheck:
      test:
        - CMD-SHELL
        - >-
          mongosh --quiet --host database -u latchkey -p "$$MONGO_INITDB_ROOT_PASSWORD" --eval
          "db.hello().setName || rs.initiate({ _id: 'latchkey', members: [{ _id: 0, host: 'database:27017' }] }); quit(db.hello().isWritablePrimary ? 0 : 1)"
      interval: 5s
      retries: 30
    volumes:
      - database:/data/db
    networks: [back]

networks:
  front:
    ipam:
      config:
        - subnet: 172.29.40.0/24
          gateway: 172.29.40.1
  back:
    internal: true

volumes:
  database:
