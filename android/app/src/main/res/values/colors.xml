<resources>
    <color name="primary">#0B5CAD</color>
</resources>
