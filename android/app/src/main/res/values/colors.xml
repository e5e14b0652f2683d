<resources>
  <color name="brand_background">#12100E</color>
  <color name="accent">#C8341A</color>
</resources>
