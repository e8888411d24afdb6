<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M3,12A9,9 0,1 1,21 12A9,9 0,1 1,3 12ZM6,5.5A8.5,8.5 0,0 1,6 18.5M18,5.5A8.5,8.5 0,0 0,18 18.5"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
