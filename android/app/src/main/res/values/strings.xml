<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name">Certleaf</string>
  <string name="health_widget_label">Certificate health</string>
  <string name="health_widget_description">How many certificates are fine, and how many need attention.</string>
  <string name="expiry_widget_label">Next to expire</string>
  <string name="expiry_widget_description">The three certificates that expire next.</string>
</resources>
