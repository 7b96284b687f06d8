#!/bin/sh
# Xcode build phase: a release build needs an HTTPS backend and loses the local HTTP exception that Metro needs.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

if ! grep -Eiqs "^(export +)?BACKEND_URL *= *[\"']?https://" "$SRCROOT/../.env"; then
  echo "error: A release build requires BACKEND_URL in .env, starting with https://." >&2
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
