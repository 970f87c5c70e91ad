<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg as the small icon of notifications. JavaScript references it by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M6,21 L24,6 l18,15 v17 a4,4 0 0 1 -4,4 H10 a4,4 0 0 1 -4,-4 z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4" />
    <path
        android:pathData="M13,30 h6 l3,-7 l5,12 l3,-5 h5"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4" />
</vector>
