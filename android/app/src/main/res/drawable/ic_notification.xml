<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group android:translateX="-10" android:translateY="-10">
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M21,25h54a8,8 0 0 1 8,8v30a8,8 0 0 1 -8,8h-54a8,8 0 0 1 -8,-8v-30a8,8 0 0 1 8,-8zM18,32.5a2.5,2.5 0 1 0 5,0a2.5,2.5 0 1 0 -5,0zM73,32.5a2.5,2.5 0 1 0 5,0a2.5,2.5 0 1 0 -5,0zM18,63.5a2.5,2.5 0 1 0 5,0a2.5,2.5 0 1 0 -5,0zM73,63.5a2.5,2.5 0 1 0 5,0a2.5,2.5 0 1 0 -5,0zM28 36h4v24h-4zM35 36h2v24h-2zM40 36h6v24h-6zM49 36h2v24h-2zM54 36h4v24h-4zM61 36h2v24h-2zM65 36h3v24h-3z" />
    </group>
</vector>
