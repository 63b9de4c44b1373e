<resources xmlns:tools="http://schemas.android.com/tools">

    <!-- Light in both system modes, as the screens are. -->
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorAccent">@color/action</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

</resources>
