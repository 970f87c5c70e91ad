<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="30"
        android:translateY="28.5">
        <path
            android:pathData="M6,21 L24,6 l18,15 v17 a4,4 0 0 1 -4,4 H10 a4,4 0 0 1 -4,-4 z"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
        <path
            android:pathData="M13,30 h6 l3,-7 l5,12 l3,-5 h5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
