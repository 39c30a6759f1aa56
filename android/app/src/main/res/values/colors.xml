<resources>
    <color name="launch_background">#17181A</color>
    <color name="accent">#0D9488</color>
</resources>
