<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/logo.svg, centered in the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="132"
    android:viewportHeight="132">
    <group
        android:translateX="34"
        android:translateY="34">
        <path
            android:fillColor="#F2B544"
            android:pathData="M8,56 V34 C8,19.6 19.6,8 34,8 H56 V30 C56,44.4 44.4,56 30,56 Z" />
        <path
            android:pathData="M21,34 L28.5,41.5 L45,22"
            android:strokeColor="#124F40"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5.5" />
    </group>
</vector>
