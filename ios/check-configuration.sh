#!/bin/sh
# Xcode build phase: validates the values that react-native-config has compiled into the app.
set -eu

header_path="$BUILD_DIR/GeneratedInfoPlistDotEnv.h"
if [ "$CONFIGURATION" = Debug ]; then scheme='https?'; else scheme='https'; fi

if [ ! -s "$header_path" ] || grep -Eqv "^#define API_URL +$scheme://[^ ]+ *\$" "$header_path"; then
  echo "error: The $CONFIGURATION env file in config/ must define only API_URL, with the scheme" \
    "$scheme. After adding or removing config/debug.local.env, run pod install." >&2
  exit 1
fi
