<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- For system pickers and selection handles: neutral, so it suits every tint. -->
    <color name="control_accent">#5D6B82</color>
</resources>
