#!/usr/bin/env bash
# Loads the production server with only the main dependencies: dev packages hide missing ones.
set -euo pipefail
cd "$(dirname "$0")/../backend"

environment_directory=$(mktemp -d)
trap 'rm -rf "$environment_directory"' EXIT
poetry run python -m venv --without-pip "$environment_directory"
VIRTUAL_ENV=$environment_directory poetry install --only main --no-interaction --quiet

set -a
# shellcheck source=scripts/production-check.env
source ../scripts/production-check.env
set +a

"$environment_directory/bin/python" manage.py check --deploy --fail-level WARNING
"$environment_directory/bin/python" - <<'PYTHON'
from importlib import import_module
from pkgutil import walk_packages

import config.asgi
from django.apps import apps
from django.conf import settings

# Tasks and the classes named in settings load lazily, so import every project module.
for app in apps.get_app_configs():
    if app.path.startswith(str(settings.BASE_DIR)):
        for module in walk_packages([app.path], f"{app.name}."):
            import_module(module.name)
PYTHON
