FROM node:24-slim AS source
WORKDIR /league
COPY package.json package-lock.json .npmrc tsconfig.base.json ./
COPY scripts scripts
COPY rules rules
COPY contract contract

FROM source AS web
COPY app/package.json app/
RUN npm ci --workspace app
COPY app app
ARG EXPO_PUBLIC_SENTRY_DSN
RUN npm run build:web

FROM source
COPY server/package.json server/
RUN npm ci --workspace server --omit dev && npm cache clean --force
COPY server server
COPY --from=web /league/app/dist app/dist
RUN mkdir /photos && chown node:node /photos
ENV NODE_ENV=production PHOTO_DIR=/photos
USER node
VOLUME /photos
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
# Not through npm, so that SIGTERM reaches the server.
CMD ["node", "--max-semi-space-size=16", "server/src/main.ts"]
