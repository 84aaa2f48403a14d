<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#F5F4EE</color>
    <color name="app_primary">#15614E</color>
    <color name="ic_launcher_background">#124F40</color>
</resources>
