<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8 do not encrypt a backup on the device, so it holds nothing. -->
<full-backup-content>
  <exclude domain="database" path="." />
  <exclude domain="external" path="." />
  <exclude domain="file" path="." />
  <exclude domain="root" path="." />
  <exclude domain="sharedpref" path="." />
</full-backup-content>
