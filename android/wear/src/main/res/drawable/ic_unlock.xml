<?xml version="1.0" encoding="utf-8"?>
<!-- "lock-open" from Font Awesome Free 7 (https://fontawesome.com), CC BY 4.0. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="640"
    android:viewportHeight="640">
    <group
        android:translateX="32"
        android:translateY="64">
        <path
            android:fillColor="#ffffff"
            android:pathData="M384 96c0-35.3 28.7-64 64-64s64 28.7 64 64l0 32c0 17.7 14.3 32 32 32s32-14.3 32-32l0-32c0-70.7-57.3-128-128-128S320 25.3 320 96l0 64-160 0c-35.3 0-64 28.7-64 64l0 224c0 35.3 28.7 64 64 64l256 0c35.3 0 64-28.7 64-64l0-224c0-35.3-28.7-64-64-64l-32 0 0-64z" />
    </group>
</vector>
