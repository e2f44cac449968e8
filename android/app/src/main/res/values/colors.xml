<resources>
    <color name="accent">#8F4E00</color>
    <color name="background">#F6F4F1</color>
    <color name="launcher_background">#FFF0D9</color>
</resources>
