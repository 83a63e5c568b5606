<resources>
    <color name="page">#000000</color>
    <color name="accent">#ff7a33</color>
    <color name="bootsplash_background">#000000</color>
</resources>
