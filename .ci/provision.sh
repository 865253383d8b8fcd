# shellcheck shell=bash
# Installs and starts what .ci/run needs. Each function skips what is already available.

TOOLS_DIRECTORY=${XDG_CACHE_HOME:-$HOME/.cache}/tidytuft-ci
export PATH=$TOOLS_DIRECTORY/bin:$TOOLS_DIRECTORY/node/bin:$PATH

has_command() {
  command -v "$1" >/dev/null
}

install_packages() {
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "$@"
}

wait_until() {
  for _ in {1..30}; do
    "$@" &>/dev/null && return
    sleep 1
  done
  echo "'$*' did not succeed within 30 seconds." >&2
  return 1
}

install_system_packages() {
  local missing_packages=()
  has_command chromium || missing_packages+=(chromium fonts-liberation)
  has_command espeak-ng || missing_packages+=(espeak-ng)
  has_command git || missing_packages+=(git)
  has_command psql || missing_packages+=(postgresql-client)
  has_command redis-server || missing_packages+=(redis-server)
  python3 -c 'import ensurepip' &>/dev/null || missing_packages+=(python3-venv)
  ((${#missing_packages[@]} == 0)) || install_packages "${missing_packages[@]}"
}

install_node() {
  local required_version installed_version
  required_version=$(<.nvmrc)
  installed_version=$(node -p 'parseInt(process.versions.node)' 2>/dev/null || echo 0)
  ((installed_version >= required_version)) && return
  if ! has_command micromamba; then
    echo "Node $required_version or micromamba must be on PATH." >&2
    return 1
  fi
  micromamba create -y -q -p "$TOOLS_DIRECTORY/node" -c conda-forge "nodejs=$required_version"
  hash -r
}

install_poetry() {
  [[ $(poetry --version 2>/dev/null) == *'version 2.'* ]] && return
  python3 -m venv --clear "$TOOLS_DIRECTORY/poetry"
  "$TOOLS_DIRECTORY/poetry/bin/pip" install --quiet 'poetry>=2.2,<3'
  # Link only the executable: the virtual environment's python must stay off PATH.
  mkdir -p "$TOOLS_DIRECTORY/bin"
  ln -sf "$TOOLS_DIRECTORY/poetry/bin/poetry" "$TOOLS_DIRECTORY/bin/poetry"
  hash -r
}

start_postgresql() {
  # DATABASE_URL names a server that someone else manages.
  [[ -n ${DATABASE_URL:-} ]] && return
  if ! pg_isready --quiet; then
    compgen -G '/etc/postgresql/*/main' >/dev/null || install_packages postgresql
    pg_isready --quiet || service postgresql start
    wait_until pg_isready
  fi
  psql --dbname postgres --command '' &>/dev/null ||
    (cd / && runuser -u postgres -- createuser --createdb "$(id -un)")
}

start_redis() {
  redis-cli ping &>/dev/null && return
  redis-server --daemonize yes --bind 127.0.0.1 --save ''
  wait_until redis-cli ping
}

provision_machine() {
  install_system_packages
  install_node
  install_poetry
  start_postgresql
  start_redis
}
