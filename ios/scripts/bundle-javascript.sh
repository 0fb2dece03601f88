#!/bin/bash
# Xcode build phase: embeds index.js in a release build. Debug builds load dev/index.js from Metro.
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

export PROJECT_ROOT="$(cd "$PROJECT_DIR/.." && pwd -P)"
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export BUNDLE_COMMAND=export:embed

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
fi

BUNDLE_SCRIPT="$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
if [[ "$CONFIGURATION" == Release && -n "$SENTRY_AUTH_TOKEN" ]]; then
  # Also uploads the source map.
  /bin/bash "$PROJECT_ROOT/node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$BUNDLE_SCRIPT"
else
  /bin/bash "$BUNDLE_SCRIPT"
fi
