<!-- The path of assets/icon/icon.svg, in white, as the status bar requires. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="1.35"
        android:scaleY="1.35">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M47,21h14a8,8 0 0 1 8,8v6h7a8,8 0 0 1 8,7.3l2.8,32a8,8 0 0 1 -8,8.7h-49.6a8,8 0 0 1 -8,-8.7l2.8,-32a8,8 0 0 1 8,-7.3h7v-6a8,8 0 0 1 8,-8zM46,28v7h16v-7zM50,46v9h-9v8h9v9h8v-9h9v-8h-9v-9z" />
    </group>
</vector>
