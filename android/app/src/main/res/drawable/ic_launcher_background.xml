<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#3b82f6" android:endColor="#1e40af" />
</shape>
