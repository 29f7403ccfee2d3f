# The full image has the compiler that SQLite needs where its binary cannot be downloaded.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp
WORKDIR /opt/cloud-pos
RUN echo '{"allowScripts":{"better-sqlite3":true}}' > package.json && npm install /tmp/cloud-pos-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/cloud-pos /opt/cloud-pos
ENV PATH=/opt/cloud-pos/node_modules/.bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
RUN install -d -o node -g node /data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["cloud-pos"]
CMD ["start"]
