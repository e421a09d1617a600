# Build from the repository's root: docker build -f deploy/Dockerfile .
FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm run build && npm pack --ignore-scripts --pack-destination /tmp

FROM node:20-bookworm-slim
WORKDIR /opt/latchkey
# "false" leaves out the bundled postcodes, whose package is AGPL. See docs/places.md.
ARG BUNDLED_POSTCODES=true
RUN --mount=from=build,source=/tmp,target=/packed \
    npm install --omit=dev --ignore-scripts /packed/latchkey-*.tgz \
    && npm cache clean --force \
    && if [ "$BUNDLED_POSTCODES" = false ]; then rm -r node_modules/@mailwoman; fi
ENV NODE_ENV=production LATCHKEY_HOST=0.0.0.0 LATCHKEY_DATA_DIR=/home/node/data PATH=/opt/latchkey/node_modules/.bin:$PATH
USER node
EXPOSE 4000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch('http://127.0.0.1:4000/api/ready').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["latchkey"]
CMD ["start"]
