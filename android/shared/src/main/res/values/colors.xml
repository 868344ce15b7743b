<?xml version="1.0" encoding="utf-8"?>
<!-- The default tint and the dark theme of src/styles. The prefix avoids libraries' names. -->
<resources>
    <color name="doorpin_amber">#F7C645</color>
    <color name="doorpin_black">#0D0D0D</color>
    <color name="doorpin_fill">#27292D</color>
    <color name="doorpin_muted">#A6AEBB</color>
    <color name="doorpin_surface">#1A1A1C</color>
</resources>
