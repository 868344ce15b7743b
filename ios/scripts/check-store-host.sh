#!/bin/sh
# Fails a Release build whose STORE_HOST build setting is missing, malformed or
# different from the value in .env, which is the one that JavaScript reads.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

case "${STORE_HOST:-}" in
  '' | *[!A-Za-z0-9.-]*)
    echo "error: Invalid STORE_HOST in .env: expected a host name without scheme, port or path, got '${STORE_HOST:-}'" >&2
    exit 1
    ;;
esac

script_directory=$(dirname "$0")
sh "$script_directory/write-environment.sh"
if ! grep -qxF "STORE_HOST=$STORE_HOST" "$script_directory/../Config/Environment.xcconfig"; then
  echo "error: Stale build setting STORE_HOST=$STORE_HOST: .env has changed. Build again." >&2
  exit 1
fi
