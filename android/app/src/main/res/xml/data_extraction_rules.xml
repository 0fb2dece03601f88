<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. The cache is left out: its queued edits would be sent again. -->
<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="file" path="identity" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="identity" />
  </device-transfer>
</data-extraction-rules>
