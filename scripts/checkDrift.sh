#!/usr/bin/env bash
# Fails when a generated file differs from the committed one or a model has no migration.
set -euo pipefail
cd "$(dirname "$0")/.."

npm run generate:api
npm run generate:migration
# makemigrations connects to the database, and a fresh machine has no development one yet.
DATABASE_URL=${DATABASE_URL:-postgres:///postgres} \
  poetry -C backend run python manage.py makemigrations --settings dev.settings --check --dry-run

changed_files=$(
  git status --porcelain -- backend/openapi.yaml mobile/src/api/generated mobile/src/db/migrations
)
if [[ -n $changed_files ]]; then
  printf 'Generated files differ from the committed versions:\n%s\n' "$changed_files" >&2
  exit 1
fi
