<?xml version="1.0" encoding="utf-8"?>
<!-- "check" from Font Awesome Free 7 (https://fontawesome.com), CC BY 4.0. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="640"
    android:viewportHeight="640">
    <group
        android:translateX="96"
        android:translateY="64">
        <path
            android:fillColor="#ffffff"
            android:pathData="M434.8 70.1c14.3 10.4 17.5 30.4 7.1 44.7l-256 352c-5.5 7.6-14 12.3-23.4 13.1s-18.5-2.7-25.1-9.3l-128-128c-12.5-12.5-12.5-32.8 0-45.3s32.8-12.5 45.3 0l101.5 101.5 234-321.7c10.4-14.3 30.4-17.5 44.7-7.1z" />
    </group>
</vector>
