#!/bin/sh
# Starts one Playwright worker's backend on a copy of SEED_DIRECTORY in DATA_DIRECTORY.
set -eu

export DJANGO_SETTINGS_MODULE=dev.settings

worker_index=$1
log_path=apps/mobile/test-results/backend-$worker_index.log

create_seed_data() (
  export DATA_DIRECTORY="$SEED_DIRECTORY"
  npm run --silent db:migrate
  npm run --silent db:seed
)

# Playwright starts the backends in order, so later workers copy what the first one seeded.
if [ "$worker_index" = 0 ] && [ -z "${E2E_SKIP_SEED:-}" ]; then
  rm -rf "$SEED_DIRECTORY"
fi
if [ ! -d "$SEED_DIRECTORY" ]; then
  create_seed_data
fi
rm -rf "$DATA_DIRECTORY"
cp -R "$SEED_DIRECTORY" "$DATA_DIRECTORY"

mkdir -p "$(dirname "$log_path")"
if ! npm run --silent serve > "$log_path" 2>&1; then
  tail -n 40 "$log_path" >&2
  exit 1
fi
