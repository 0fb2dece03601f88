<?xml version="1.0" encoding="utf-8"?>
<resources>
  <style name="Theme.Certleaf.Launch">
    <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
    <item name="android:windowSplashScreenBackground">@color/screen_background</item>
  </style>
</resources>
