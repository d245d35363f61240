#!/bin/bash
# Builds an isolated test LAN (192.0.2.0/24) from network namespaces. Requires Linux, root and the
# packages in debian-packages.txt. LANs with different TEST_LAN_PREFIX values run side by side.
set -euo pipefail

USAGE="usage: $0 up | down | start ROLE [IP] | stop ROLE | exec ROLE COMMAND..."
export TEST_LAN_PREFIX=${TEST_LAN_PREFIX:-testlan}
STATE_DIRECTORY=/tmp/netroster-lan-$TEST_LAN_PREFIX
SCRIPT_DIRECTORY=$(dirname "$(readlink -f "$0")")
SWITCH_NAMESPACE=$TEST_LAN_PREFIX-switch
TIMEOUT_SECONDS=60

source "$SCRIPT_DIRECTORY/hosts.sh"

exit_with_error() {
  echo "$1" >&2
  exit 1
}

wait_until() {
  local deadline=$((SECONDS + TIMEOUT_SECONDS))
  until "$@"; do
    ((SECONDS < deadline)) || exit_with_error "timeout after $TIMEOUT_SECONDS s: $*"
    sleep 0.1
  done
}

list_roles() { awk '{ print $1 }' <<<"$HOST_TABLE"; }

list_namespaces() { ip netns list | awk "/^$TEST_LAN_PREFIX-/ { print \$1 }"; }

get_host_row() { grep "^$1 " <<<"$HOST_TABLE" || exit_with_error "unknown role '$1'"; }

create_namespace() {
  ip netns add "$1"
  ip netns exec "$1" sysctl -qw net.ipv6.conf.default.disable_ipv6=1
}

# Succeeds only if namespace $1 had no process left.
kill_processes() {
  local pids
  mapfile -t pids < <(ip netns pids "$1")
  ((${#pids[@]} == 0)) && return
  kill -KILL "${pids[@]}" 2>/dev/null
  return 1
}

delete_namespace() {
  wait_until kill_processes "$1"
  ip netns delete "$1"
}

# Arguments: role, and optionally an IP address that replaces the one in HOST_TABLE.
create_host() {
  local row role ip name mac
  row=$(get_host_row "$1")
  read -r role ip name mac _ <<<"$row"
  ip=${2:-$ip}
  local namespace=$TEST_LAN_PREFIX-$role
  create_namespace "$namespace"
  mkdir "$STATE_DIRECTORY/$role"
  # Neither veth end is ever in the root namespace, so no packet can leave the test LAN.
  ip -n "$SWITCH_NAMESPACE" link add name "$role" type veth peer name eth0 address "$mac" netns "$namespace"
  ip -n "$SWITCH_NAMESPACE" link set dev "$role" master br0 up
  ip -n "$namespace" link set lo up
  ip -n "$namespace" address add "$ip/24" broadcast + dev eth0
  ip -n "$namespace" link set eth0 up
  [ "$role" = gateway ] || ip -n "$namespace" route add default via "$GATEWAY_IP"
  ip netns exec "$namespace" unshare --uts --mount \
    bash "$SCRIPT_DIRECTORY/lan.sh" configure-host "$role" "$ip" "$name" </dev/null
}

# Runs inside the host's network, UTS and mount namespaces.
configure_host() {
  local role=$1 ip=$2 name=$3
  [ "$(ip netns identify)" = "$TEST_LAN_PREFIX-$role" ] ||
    exit_with_error "configure-host requires namespace $TEST_LAN_PREFIX-$role"
  cd "$STATE_DIRECTORY/$role"
  hostname "$name"
  printf '127.0.0.1 localhost\n%s %s\n' "$ip" "$name" >hosts
  echo "nameserver $GATEWAY_IP" >resolv.conf
  mount --bind hosts /etc/hosts
  mount --bind resolv.conf /etc/resolv.conf
  mount -t tmpfs -o mode=755 tmpfs /run
  mount -t tmpfs -o mode=755 tmpfs /etc/avahi/services
  "configure_${role}_host"
}

# Arguments: role, and a listener such as tcp:80.
is_listening() {
  [ -n "$(ip netns exec "$TEST_LAN_PREFIX-$1" ss -Hln "--${2%:*}" "sport = :${2#*:}")" ]
}

wait_for_host() {
  local role=$1 listeners listener
  read -r _ _ _ _ _ listeners <<<"$(get_host_row "$role")"
  for listener in $listeners; do wait_until is_listening "$role" "$listener"; done
  if [[ $listeners == *udp:5353* ]]; then
    wait_until grep -q 'successfully established' "$STATE_DIRECTORY/$role/avahi.log"
  fi
}

delete_host() {
  get_host_row "$1" >/dev/null
  ip -n "$SWITCH_NAMESPACE" link delete dev "$1"
  delete_namespace "$TEST_LAN_PREFIX-$1"
  rm -rf "${STATE_DIRECTORY:?}/$1"
}

create_lan() {
  local role
  [ -z "$(list_namespaces)" ] ||
    exit_with_error "namespaces with prefix $TEST_LAN_PREFIX- exist; run '$0 down' first"
  trap delete_lan EXIT
  rm -rf "$STATE_DIRECTORY"
  mkdir "$STATE_DIRECTORY"
  create_namespace "$SWITCH_NAMESPACE"
  ip -n "$SWITCH_NAMESPACE" link add br0 type bridge mcast_snooping 0
  ip -n "$SWITCH_NAMESPACE" link set br0 up
  for role in $(list_roles); do create_host "$role"; done
  for role in $(list_roles); do wait_for_host "$role"; done
  trap - EXIT
}

delete_lan() {
  local namespace
  for namespace in $(list_namespaces); do delete_namespace "$namespace"; done
  rm -rf "$STATE_DIRECTORY"
}

((EUID == 0)) || exit_with_error "the test LAN creates network namespaces, which requires root"
[[ $TEST_LAN_PREFIX =~ ^[a-z0-9]+$ ]] ||
  exit_with_error "TEST_LAN_PREFIX must be lowercase letters and digits, received '$TEST_LAN_PREFIX'"

case ${1:-} in
  up) create_lan ;;
  down) delete_lan ;;
  start) create_host "${2:?$USAGE}" "${3:-}"; wait_for_host "$2" ;;
  stop) delete_host "${2:?$USAGE}" ;;
  exec) exec ip netns exec "$TEST_LAN_PREFIX-${2:?$USAGE}" "${@:3}" ;;
  configure-host) configure_host "${@:2}" ;;
  *) exit_with_error "$USAGE" ;;
esac
