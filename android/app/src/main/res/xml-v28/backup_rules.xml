<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. The same rules as in data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="file" path="identity" requireFlags="clientSideEncryption" />
  <include domain="file" path="identity" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
