#!/bin/sh
# A stand-in for iputils ping that sends nothing. The last argument selects the outcome.
for ip; do :; done
case $ip in
  127.0.0.1) printf 'PING %s\n64 bytes from %s: icmp_seq=1 ttl=64 time=1.25 ms\n' "$ip" "$ip" ;;
  127.0.0.2) echo 'From 127.0.0.1 icmp_seq=1 Destination Host Unreachable'; exit 1 ;;
  127.0.0.3) echo '1 packets transmitted, 0 received'; exit 1 ;;
  *) exec sleep 600 ;;
esac
