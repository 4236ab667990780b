#!/usr/bin/env bash
# Runs its arguments in a network namespace that has only loopback. OBS Studio and OpenLP both try to reach the
# internet, and OBS listens on every interface.
set -euo pipefail

for program in unshare ip Xvfb obs ffmpeg; do
  command -v "$program" >/dev/null || { echo "This command needs '$program', which is not on the PATH." >&2; exit 1; }
done

namespace_options=(--net)
[ "$(id -u)" = 0 ] || namespace_options+=(--map-root-user)

exec unshare "${namespace_options[@]}" bash -euc 'ip link set lo up; exec "$@"' -- "$@"
