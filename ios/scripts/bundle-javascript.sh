#!/bin/bash
# The "Bundle React Native code and images" build phase runs this with the variables of .xcode.env set.
set -e

if [[ "$CONFIGURATION" == *Debug* ]]; then
  export ENTRY_FILE=dev/phone.js
else
  "$NODE_BINARY" "$PROJECT_DIR/../scripts/phone-build/check-release-environment.mjs"
  export ENTRY_FILE=index.js
  # Crash reports need the source map, and requesting it also moves the debug information out of the bytecode.
  export SOURCEMAP_FILE="$PROJECT_DIR/build/main.jsbundle.map"
  mkdir -p "$PROJECT_DIR/build"
fi

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
