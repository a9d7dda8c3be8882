<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/brand_amber"
        android:pathData="M12,0h24a12,12 0,0 1,12 12v24a12,12 0,0 1,-12 12h-24a12,12 0,0 1,-12 -12v-24a12,12 0,0 1,12 -12z" />
    <path
        android:fillColor="@color/brand_navy"
        android:pathData="M11,12h4v18h-4zM17.5,12h2v18h-2zM22,12h5v18h-5zM29.5,12h1.5v18h-1.5zM33,12h4v18h-4zM10,33h28a2,2 0,0 1,0 4h-28a2,2 0,0 1,0 -4z" />
</vector>
