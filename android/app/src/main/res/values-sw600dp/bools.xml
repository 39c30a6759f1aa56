<resources>
    <bool name="is_tablet">true</bool>
</resources>
