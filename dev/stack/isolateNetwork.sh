#!/bin/sh
# Runs a command in a new network namespace that has no route out: `isolateNetwork.sh COMMAND...`.
# Janus ignores loopback interfaces, so the namespace also gets a veth pair with both ends inside.
set -eu

exec unshare --net --map-root-user sh -euc '
  ip link set lo up
  ip link add halyard0 type veth peer name halyard1
  ip address add 192.0.2.1/24 dev halyard0
  ip link set halyard0 up
  ip link set halyard1 up
  exec "$@"
' isolateNetwork "$@"
