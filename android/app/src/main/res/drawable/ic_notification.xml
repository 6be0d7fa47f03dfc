<?xml version="1.0" encoding="utf-8"?>
<!-- The logo as a silhouette. The status bar uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:rotation="-24">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M42,6 h12 a3,3 0 0 1 3,3 v22 a3,3 0 0 1 -3,3 h-12 a3,3 0 0 1 -3,-3 v-22 a3,3 0 0 1 3,-3 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M36.5,37 h23 a3.5,3.5 0 0 1 3.5,3.5 v0 a3.5,3.5 0 0 1 -3.5,3.5 h-23 a3.5,3.5 0 0 1 -3.5,-3.5 v0 a3.5,3.5 0 0 1 3.5,-3.5 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M39,47 h18 v9 h-18 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M39,59 h18 a5,5 0 0 1 5,5 v19 a5,5 0 0 1 -5,5 h-18 a5,5 0 0 1 -5,-5 v-19 a5,5 0 0 1 5,-5 z" />
    </group>
</vector>
