<?xml version="1.0" encoding="utf-8"?>
<resources>
  <style name="Theme.Certleaf" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/accent</item>
    <item name="colorPrimary">@color/screen_background</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@color/screen_background</item>
  </style>

  <style name="Theme.Certleaf.Launch">
    <item name="android:windowBackground">@drawable/launch_screen</item>
  </style>
</resources>
