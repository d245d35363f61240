"""Runs GStreamer's RTSP server on port 554, with no streams."""

import gi

gi.require_version("Gst", "1.0")
gi.require_version("GstRtspServer", "1.0")
from gi.repository import GLib, Gst, GstRtspServer

Gst.init(None)
server = GstRtspServer.RTSPServer(service="554")
server.attach(None)
GLib.MainLoop().run()
