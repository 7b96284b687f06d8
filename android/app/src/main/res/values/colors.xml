<!-- The same values as in utils/theme.ts. -->
<resources>
    <color name="background">#18181b</color>
    <color name="accent">#49b8ff</color>
    <color name="gradient_start">#0077d6</color>
    <color name="gradient_end">#b80fa8</color>
</resources>
