<?xml version="1.0" encoding="utf-8"?>
<!-- The leaf of assets/logo.svg with its check mark cut out. Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="58"
    android:viewportHeight="58">
    <group
        android:translateX="-3"
        android:translateY="-3">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M8,56 V34 C8,19.6 19.6,8 34,8 H56 V30 C56,44.4 44.4,56 30,56 Z M19.06,35.94 L26.56,43.44 A2.75,2.75 0 0 0 30.60,43.28 L47.10,23.78 A2.75,2.75 0 0 0 42.90,20.22 L28.33,37.44 L22.94,32.06 A2.75,2.75 0 0 0 19.06,35.94 Z" />
    </group>
</vector>
