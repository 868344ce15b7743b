<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="control_accent">@color/doorpin_muted</color>
</resources>
