FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:20-bookworm-slim AS install
WORKDIR /app
COPY --from=build /tmp/running-race-finder-*.tgz ./package.tgz
RUN echo '{}' > package.json && npm install --ignore-scripts --no-audit --no-fund ./package.tgz

FROM node:20-bookworm-slim
WORKDIR /app
COPY --from=install /app/node_modules ./node_modules
RUN install -d -o node -g node -m 700 /data
ENV PATH=/app/node_modules/.bin:$PATH HOST=0.0.0.0 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["running-race-finder"]
