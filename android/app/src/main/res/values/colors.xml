<resources>
    <color name="brand_amber">#F5B951</color>
    <color name="brand_navy">#233E55</color>
</resources>
