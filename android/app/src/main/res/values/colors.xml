<resources>
    <color name="page">#e9dfd1</color>
    <color name="accent">#8f4f28</color>
    <color name="icon_background">#8f4f28</color>
</resources>
