<!-- The path of assets/icon/icon.svg, scaled into the safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.62"
        android:scaleY="0.62">
        <path
            android:fillColor="@color/on_brand"
            android:fillType="evenOdd"
            android:pathData="M47,21h14a8,8 0 0 1 8,8v6h7a8,8 0 0 1 8,7.3l2.8,32a8,8 0 0 1 -8,8.7h-49.6a8,8 0 0 1 -8,-8.7l2.8,-32a8,8 0 0 1 8,-7.3h7v-6a8,8 0 0 1 8,-8zM46,28v7h16v-7zM50,46v9h-9v8h9v9h8v-9h9v-8h-9v-9z" />
    </group>
</vector>
