<resources>
    <color name="brand">#F7941E</color>
    <color name="on_brand">#1A1A1A</color>
    <color name="accent">#AD5300</color>
    <color name="page">#F6F6F6</color>
</resources>
