<resources>
    <color name="accent">#FFC46E</color>
    <color name="background">#14151F</color>
</resources>
