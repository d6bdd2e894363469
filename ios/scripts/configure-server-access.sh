#!/bin/bash
# Xcode build phase: a debug build may use HTTP on the local network, and a release needs HTTPS.
set -e

if [[ "$CONFIGURATION" = *Debug* ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

cd "$SRCROOT/.."
if ! grep -Eqs "^API_URL=['\"]?https://" "${ENVFILE:-.env}"; then
  echo "error: A release needs API_URL=https://... in ${ENVFILE:-.env}."
  exit 1
fi
