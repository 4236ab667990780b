#!/usr/bin/env bash
# Runs the tests that need real OBS Studio and OpenLP.
set -euo pipefail

command -v openlp >/dev/null || { echo "This command needs 'openlp', which is not on the PATH." >&2; exit 1; }

exec bash dev/programs/isolate.sh bash -euc '
  npx vitest run --project integration --maxWorkers 2
  npx jest --selectProjects integration --maxWorkers 2
'
