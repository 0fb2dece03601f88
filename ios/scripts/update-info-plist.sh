#!/bin/bash
# Xcode build phase of both targets: completes the built Info.plist before it is signed.
set -e

INFO_PLIST="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

# package.json is the one source of the version.
APP_VERSION="$(plutil -extract version raw -o - "$PROJECT_DIR/../package.json")"
plutil -replace CFBundleShortVersionString -string "$APP_VERSION" "$INFO_PLIST"
plutil -replace CFBundleVersion -string "$APP_VERSION" "$INFO_PLIST"

# Metro and the Firebase emulators use plain HTTP, which a release build never allows.
if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$INFO_PLIST"
fi
