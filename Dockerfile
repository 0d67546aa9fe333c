FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
# The package's own files, then its dependencies at the lockfile's versions.
RUN npm pack --loglevel=error \
 && mkdir /fieldday \
 && tar -xzf fieldday-*.tgz -C /fieldday --strip-components=1 \
 && npm ci --omit=dev --workspaces=false \
 && mv node_modules /fieldday/

FROM node:22-bookworm-slim
COPY --from=build /fieldday /opt/fieldday
RUN ln -s /opt/fieldday/bin/fieldday.mjs /usr/local/bin/fieldday && install -d -o node -g node /data
ENV NODE_ENV=production DATA_DIR=/data PORT=4000
USER node
VOLUME /data
EXPOSE 4000
HEALTHCHECK --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["fieldday"]
CMD ["serve"]
