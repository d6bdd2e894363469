<resources>
    <color name="accent">#FFB366</color>
    <color name="page">#141414</color>
</resources>
