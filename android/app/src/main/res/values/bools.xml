<resources>
    <bool name="is_tablet">false</bool>
</resources>
