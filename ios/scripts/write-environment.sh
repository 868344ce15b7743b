#!/bin/sh
# Writes the values of .env and the version of package.json as build settings.
# Runs after `pod install` and before each build of the Doorpin scheme.
set -eu

root_directory=$(cd "$(dirname "$0")/../.." && pwd)
output_file="$root_directory/ios/Config/Environment.xcconfig"
converter="$root_directory/node_modules/react-native-config/ios/ReactNativeConfig/BuildXCConfig.rb"

ruby "$converter" "$root_directory" "$output_file"
version=$(ruby -EUTF-8 -rjson -e 'puts JSON.parse(ARGF.read).fetch("version")' "$root_directory/package.json")
echo "MARKETING_VERSION=$version" >>"$output_file"
