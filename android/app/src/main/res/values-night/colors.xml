<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="accent">#93c5fd</color>
  <color name="screen_background">#0f172a</color>
</resources>
