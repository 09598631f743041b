#!/bin/sh
# Runs a command in a new Linux network namespace, from which no packet can leave.
# PostgreSQL stays reachable through its Unix socket. The command's mounts are private, and end with it.
set -eu

# The user is root inside the namespace, and PostgreSQL still sees the real one.
PGUSER="${PGUSER:-$(id -un)}" PATH="$PATH:/usr/sbin:/sbin" exec unshare --map-root-user --net --mount sh -ec '
  ip link set lo up
  # Janus ignores loopback interfaces.
  ip link add media0 type veth peer name media1
  for name in media0 media1; do ip link set "$name" addrgenmode none; ip link set "$name" up; done
  ip address add 192.0.2.1/32 dev media0
  ip route add default dev media0
  exec "$@"
' isolateNetwork "$@"
