<?xml version="1.0" encoding="utf-8"?>
<!-- The foreground as a silhouette, for themed icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:rotation="-24"
        android:translateX="24"
        android:translateY="24">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M37,-44 h22 v78 h-22 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M35.5,37 h25 a3.5,3.5 0 0 1 3.5,3.5 v0 a3.5,3.5 0 0 1 -3.5,3.5 h-25 a3.5,3.5 0 0 1 -3.5,-3.5 v0 a3.5,3.5 0 0 1 3.5,-3.5 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M37,47 h22 v10 h-22 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M38,60 h20 a7,7 0 0 1 7,7 v72 a7,7 0 0 1 -7,7 h-20 a7,7 0 0 1 -7,-7 v-72 a7,7 0 0 1 7,-7 z" />
    </group>
</vector>
