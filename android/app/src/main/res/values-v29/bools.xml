<?xml version="1.0" encoding="utf-8"?>
<resources>
    <bool name="is_launcher_plugin_supported">true</bool>
</resources>
