<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="accent">#2563eb</color>
  <color name="launcher_background">#0f172a</color>
  <color name="screen_background">#f1f5f9</color>
</resources>
