<?xml version="1.0" encoding="utf-8"?>
<!-- Shown only in the launcher's widget picker. components/widgets draws the widgets. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_preview_background"
    android:padding="16dp">

    <TextView
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:text="@string/app_name"
        android:textColor="@android:color/white"
        android:textSize="15sp"
        android:textStyle="bold" />

    <TextView
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_gravity="bottom"
        android:text="@string/widget_preview_battery"
        android:textColor="@android:color/white"
        android:textSize="44sp"
        android:textStyle="bold" />
</FrameLayout>
