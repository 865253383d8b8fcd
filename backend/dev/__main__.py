"""Create, migrate and seed the development database, then serve the API."""

import argparse
import os
import sys

import django
import psycopg
import uvicorn
from django.core.management import call_command
from django.db import connection

from dev.database import create_database_if_missing


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    port = parser.parse_args().port

    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    django.setup()
    # These modules import models, which requires django.setup().
    from dev.logins import LOGIN_CODE, LOGIN_DOMAIN, SEEDED_LOGINS
    from dev.seed import seed_accounts

    try:
        create_database_if_missing()
    except psycopg.Error as error:
        sys.exit(f"Cannot use the PostgreSQL server at DATABASE_URL: {str(error).splitlines()[0]}")
    call_command("migrate", verbosity=0)
    seed_accounts()
    connection.close()

    print(f"Tidytuft API: http://localhost:{port}")
    print(f"Sign in with any address at {LOGIN_DOMAIN} and the code {LOGIN_CODE}. Seeded accounts:")
    for login in SEEDED_LOGINS:
        print(f"  {login.email:<24}{login.label}", flush=True)

    # All interfaces, so that a phone on the same network can connect.
    uvicorn.run(
        "config.asgi:application",
        host="0.0.0.0",
        port=port,
        lifespan="off",
        proxy_headers=False,
        log_level="warning",
    )


if __name__ == "__main__":
    main()
