#!/bin/sh
# Fails a Release build unless .env has a valid STORE_HOST and a geolocation
# license, and the build settings of the same names hold those values.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

script_directory=$(dirname "$0")
sh "$script_directory/write-environment.sh"

fail_build() {
  echo "error: $1" >&2
  exit 1
}

read_value() {
  sed -n "s/^$1=//p" "$script_directory/../Config/Environment.xcconfig" | tr -d '\r'
}

# Xcode can read Environment.xcconfig before the scheme's pre-action rewrites it.
check_setting() {
  name=$1
  expected_value=$(read_value "$name")
  if [ -z "$expected_value" ]; then
    fail_build "Missing $name in .env"
  elif [ "$(printenv "$name")" != "$expected_value" ]; then
    fail_build "Stale $name build setting: expected '$expected_value'. Build again."
  fi
}

case "$(read_value STORE_HOST)" in
  *[![:lower:][:digit:].-]*)
    fail_build "Invalid STORE_HOST in .env: expected a lowercase host name without scheme, port or path"
    ;;
esac

check_setting STORE_HOST
check_setting GEOLOCATION_LICENSE_IOS
