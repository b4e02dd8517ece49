<resources>
  <string name="app_name">Voice Travel</string>
</resources>