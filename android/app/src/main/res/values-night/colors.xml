<resources>
    <color name="page">#1a1612</color>
    <color name="accent">#e09971</color>
</resources>
