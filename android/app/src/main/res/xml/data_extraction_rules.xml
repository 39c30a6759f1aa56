<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <device-transfer>
        <!-- The session token is encrypted with a key that stays on the old device. -->
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
