#!/usr/bin/env bash
# Has a release fill a pretend phone: tests/upgrade/make/device.sh <its installed checkout>
set -euo pipefail
here="$(cd "$(dirname "$0")" && pwd)"
cd "$1"
export DEVICE_FILE="$here/../fixtures/$(node -p 'require("./package.json").version')/device.json"
npm run --silent translations:compile
cd apps/expo
trap 'rm tests/fill-a-phone.test.tsx fill-a-phone.js' EXIT
cp "$here/device.tsx" tests/fill-a-phone.test.tsx
cp "$here/../../../apps/expo/tests/support/fake-mmkv.js" fill-a-phone.js
config=$(node -p 'const [ios] = require("./jest.config.js").projects;
  JSON.stringify({ ...ios, setupFiles: [...ios.setupFiles, "<rootDir>/fill-a-phone.js"] })')
npx jest --runInBand --config "$config" fill-a-phone.test
