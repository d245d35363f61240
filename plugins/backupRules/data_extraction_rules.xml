<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Every path that is not included is excluded. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="SQLite" />
    <include domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite" />
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
