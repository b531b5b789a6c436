<?xml version="1.0" encoding="utf-8"?>
<!-- The tokens of src/constants/theme.ts that native views use. -->
<resources>
    <color name="background">#000000</color>
    <color name="card">#141414</color>
    <color name="control">#1A1A1A</color>
    <color name="control_boundary">#707070</color>
    <color name="text_primary">#FFFFFF</color>
    <color name="text_secondary">#AAAAAA</color>
    <color name="text_hint">#949494</color>
    <color name="accent_fill">#27AE60</color>
    <color name="accent">#2ED373</color>
    <color name="error">#FF453A</color>
    <color name="ripple">#33FFFFFF</color>
</resources>
