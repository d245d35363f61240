# The hosts of the test LAN, sourced by lan.sh. Each configure_ROLE_host function runs inside that
# host's namespaces and state directory. The daemons are real; the mDNS records are invented.

GATEWAY_IP=192.0.2.1

# Columns: role, IP address, hostname, MAC address, whether the gateway holds a DHCP lease with the
# hostname, and the listeners that show that the host is ready.
HOST_TABLE="\
gateway      192.0.2.1   router            50:c7:bf:00:00:01 no  tcp:53 tcp:80
nas          192.0.2.10  diskstation       00:11:32:00:00:0a yes tcp:22 tcp:139 tcp:445 udp:137 udp:5353
media        192.0.2.20  mediabox          b8:27:eb:00:00:14 no  tcp:8200 udp:1900
printer      192.0.2.30  HP00001E          3c:d9:2b:00:00:1e yes tcp:80 tcp:9100 udp:5353
tv           192.0.2.41  Chromecast        f4:f5:d8:00:00:29 yes tcp:8009 tcp:8443 udp:5353
mqtt         192.0.2.50  homeassistant     dc:a6:32:00:00:32 yes tcp:1883
telnet       192.0.2.66  old-switch        00:14:6c:00:00:42 no  tcp:23
camera       192.0.2.77  ipcam             44:19:b6:00:00:4d no  tcp:554
phone        192.0.2.100 scanner-phone     02:00:00:00:00:64 no
closed_ports 192.0.2.101 Pixel-7           da:a1:19:00:00:65 yes
windows      192.0.2.120 DESKTOP-7QK2M4P   00:1b:21:00:00:78 no  udp:137
icmp_only    192.0.2.150 game-console      98:b6:e9:00:00:96 yes
mdns_only    192.0.2.180 Kitchen-iPad      6a:3b:11:00:00:b4 no  udp:5353
single_port  192.0.2.210 controller        24:a4:3c:00:00:d2 no  tcp:8443
arp_only     192.0.2.240 firewalled-laptop 7e:22:90:00:00:f0 no"

# Arguments: log name, command.
start_daemon() { setsid -f "${@:2}" </dev/null >"$PWD/$1.log" 2>&1; }

# Each argument is an nft match to accept. All other inbound IP packets are dropped; ARP is unaffected.
drop_input_except() {
  nft add table inet filter
  nft add chain inet filter input '{ type filter hook input priority 0; policy drop; }'
  nft add rule inet filter input iif lo accept
  local match
  for match in "$@"; do nft add rule inet filter input "$match" accept; done
}

# Arguments: instance name, service type, port, TXT records.
add_mdns_service() {
  local instance=$1 type=$2 port=$3 record; shift 3
  {
    echo "<?xml version=\"1.0\"?><service-group><name>$instance</name><service><type>$type</type><port>$port</port>"
    for record in "$@"; do echo "<txt-record>$record</txt-record>"; done
    echo "</service></service-group>"
  } >"/etc/avahi/services/$type.service"
}

start_avahi() {
  printf '%s\n' '[server]' use-ipv6=no enable-dbus=no allow-interfaces=eth0 ratelimit-interval-usec=1000000 \
    ratelimit-burst=1000 '[wide-area]' enable-wide-area=no '[publish]' publish-hinfo=no publish-workstation=no >avahi.conf
  start_daemon avahi avahi-daemon -f "$PWD/avahi.conf" --no-chroot --no-rlimits
}

start_http() {
  mkdir -p www
  echo "<!doctype html><html><head><title>$1</title></head><body><form method=post><input type=password name=password></form></body></html>" >www/index.html
  printf '%s\n' "server.document-root = \"$PWD/www\"" 'server.port = 80' 'index-file.names = ("index.html")' \
    'mimetype.assign = (".html" => "text/html")' >lighttpd.conf
  start_daemon lighttpd lighttpd -D -f "$PWD/lighttpd.conf"
}

start_tls() {
  [ -f cert.pem ] || openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 30 \
    -subj "/CN=$(hostname)" -keyout key.pem -out cert.pem 2>/dev/null
  start_daemon "tls-$1" openssl s_server -4 -accept "$1" -cert cert.pem -key key.pem -www
}

start_nmbd() {
  local directory
  for directory in /var/lib/samba /var/cache/samba /var/log/samba; do mount -t tmpfs -o mode=755 tmpfs "$directory"; done
  mkdir -p /var/lib/samba/private /run/samba share
  printf '%s\n' '[global]' 'workgroup = WORKGROUP' 'server role = standalone server' 'map to guest = Bad User' \
    'load printers = no' 'local master = no' 'dns proxy = no' '[public]' "path = $PWD/share" 'guest ok = yes' >smb.conf
  start_daemon nmbd nmbd -F --no-process-group --debug-stdout -s "$PWD/smb.conf"
}

configure_gateway_host() {
  local expiry=$(($(date +%s) + 86400)) ip name mac has_lease
  while read -r _ ip name mac has_lease _; do
    if [ "$has_lease" = yes ]; then echo "$expiry $mac $ip $name *"; fi
  done <<<"$HOST_TABLE" >leases
  # Unexpired lease of an absent host: produces a stale PTR record.
  echo "$expiry 9a:00:00:00:00:c7 192.0.2.199 guest-iphone *" >>leases
  start_daemon dnsmasq dnsmasq -k --conf-file=/dev/null --no-resolv --no-hosts --log-facility=- --interface=eth0 \
    --domain=lan --local=/lan/ --local=/2.0.192.in-addr.arpa/ --host-record="router.lan,$GATEWAY_IP" \
    --dhcp-range=192.0.2.2,192.0.2.250,24h --dhcp-leasefile="$PWD/leases"
  start_http "Router Login"
}

configure_nas_host() {
  start_nmbd
  start_daemon smbd smbd -F --no-process-group --debug-stdout -s "$PWD/smb.conf"
  mkdir -p /run/sshd
  ssh-keygen -q -t ed25519 -N '' -f host_key
  printf '%s\n' "HostKey $PWD/host_key" 'DenyUsers *' >sshd_config
  start_daemon sshd /usr/sbin/sshd -D -e -f "$PWD/sshd_config"
  add_mdns_service DiskStation _smb._tcp 445
  add_mdns_service DiskStation _ssh._tcp 22
  add_mdns_service DiskStation _device-info._tcp 0 model=Xserve
  start_avahi
}

configure_media_host() {
  mkdir -p media database
  printf '%s\n' "media_dir=$PWD/media" "db_dir=$PWD/database" "log_dir=$PWD" network_interface=eth0 port=8200 \
    'friendly_name=Family Media Server' inotify=no >minidlna.conf
  start_daemon minidlna minidlnad -S -f "$PWD/minidlna.conf" -P /run/minidlna.pid
}

configure_printer_host() {
  local instance='HP LaserJet Pro M404dn [00001E]'
  local records=(txtvers=1 qtotal=1 'ty=HP LaserJet Pro M404dn' 'product=(HP LaserJet Pro M404dn)' usb_MFG=HP
    'usb_MDL=LaserJet Pro M404dn' note=Study adminurl=http://HP00001E.local.)
  add_mdns_service "$instance" _ipp._tcp 631 "${records[@]}" rp=ipp/print pdl=application/pdf,image/urf,image/pwg-raster \
    Color=F Duplex=T UUID=564e4333-4e30-3030-3030-3cd92b00001e
  add_mdns_service "$instance" _pdl-datastream._tcp 9100 "${records[@]}"
  start_avahi
  start_http "HP LaserJet Pro M404dn"
  : >received-9100.bin
  start_daemon port-9100 socat -d -d -u TCP4-LISTEN:9100,fork,reuseaddr "OPEN:$PWD/received-9100.bin,append"
}

configure_tv_host() {
  local device_id=4f1c2d3e5a6b7c8d9e0f1a2b3c4d5e6f
  add_mdns_service "Chromecast-$device_id" _googlecast._tcp 8009 "id=$device_id" ve=05 md=Chromecast \
    ic=/setup/icon.png 'fn=Living Room TV' ca=201221 st=0 nf=1 rs=
  start_avahi
  start_tls 8009
  start_tls 8443
}

configure_mqtt_host() {
  printf '%s\n' 'listener 1883 0.0.0.0' 'allow_anonymous true' >mosquitto.conf
  start_daemon mosquitto mosquitto -c "$PWD/mosquitto.conf"
}

configure_telnet_host() { start_daemon telnetd socat TCP4-LISTEN:23,fork,reuseaddr EXEC:/usr/sbin/telnetd,nofork; }

configure_camera_host() {
  start_daemon rtsp env GST_REGISTRY="$PWD/registry.bin" GST_PLUGIN_SYSTEM_PATH= \
    /usr/bin/python3 "$SCRIPT_DIRECTORY/rtsp_server.py"
}

configure_windows_host() {
  drop_input_except 'udp dport { 137, 138 }'
  start_nmbd
}

configure_mdns_only_host() {
  drop_input_except 'udp dport 5353'
  add_mdns_service 'Kitchen iPad' _companion-link._tcp 49153 rpVr=440.10
  start_avahi
}

configure_single_port_host() {
  drop_input_except 'tcp dport 8443'
  start_tls 8443
}

# Allows unprivileged ICMP datagram sockets, as Android does.
configure_phone_host() { sysctl -qw net.ipv4.ping_group_range='0 2147483647'; }

configure_closed_ports_host() { :; }

configure_icmp_only_host() { drop_input_except 'icmp type echo-request'; }

configure_arp_only_host() { drop_input_except; }
