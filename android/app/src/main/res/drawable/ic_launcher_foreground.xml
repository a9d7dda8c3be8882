<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group android:translateX="16" android:translateY="15">
        <path
            android:fillColor="@color/brand_navy"
            android:pathData="M11,12h4v18h-4zM17.5,12h2v18h-2zM22,12h5v18h-5zM29.5,12h1.5v18h-1.5zM33,12h4v18h-4zM10,33h28a2,2 0,0 1,0 4h-28a2,2 0,0 1,0 -4z" />
    </group>
</vector>
