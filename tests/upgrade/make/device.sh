#!/usr/bin/env bash
# Has a release fill a pretend phone: tests/upgrade/make/device.sh <its installed checkout>
set -euo pipefail
here="$(cd "$(dirname "$0")" && pwd)"
cd "$1"
export DEVICE_FILE="$here/../fixtures/$(node -p 'require("./package.json").version')/device.json"
npm run --silent translations:compile
cd apps/expo
cp "$here/device.tsx" tests/fill-a-phone.test.tsx
trap 'rm tests/fill-a-phone.test.tsx' EXIT
npx jest --runInBand --selectProjects ios --testPathPattern fill-a-phone
