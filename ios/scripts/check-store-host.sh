#!/bin/sh
# Fails a Release build unless .env, which JavaScript reads, has a valid
# STORE_HOST that equals the build setting behind the associated domain.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

script_directory=$(dirname "$0")
sh "$script_directory/write-environment.sh"
host=$(sed -n 's/^STORE_HOST=//p' "$script_directory/../Config/Environment.xcconfig" | tr -d '\r')

case "$host" in
  '' | *[![:lower:][:digit:].-]*)
    echo "error: Missing or invalid STORE_HOST in .env: expected a lowercase host name without scheme, port or path" >&2
    exit 1
    ;;
esac

if [ "$host" != "${STORE_HOST:-}" ]; then
  echo "error: Stale STORE_HOST build setting: expected '$host', got '${STORE_HOST:-}'. Build again." >&2
  exit 1
fi
