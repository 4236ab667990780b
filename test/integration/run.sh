#!/usr/bin/env bash
# Runs the tests that need real OBS Studio and OpenLP. Both programs try to reach the internet and OBS listens
# on every interface, so they run in a network namespace that has only loopback.
set -euo pipefail

for program in unshare ip Xvfb obs ffmpeg openlp; do
  command -v "$program" >/dev/null || { echo "The integration tests need '$program', which is not on the PATH." >&2; exit 1; }
done

namespace_options=(--net)
[ "$(id -u)" = 0 ] || namespace_options+=(--map-root-user)

exec unshare "${namespace_options[@]}" bash -euc '
  ip link set lo up
  npx vitest run --project integration --maxWorkers 2
  npx jest --selectProjects integration --maxWorkers 2
'
