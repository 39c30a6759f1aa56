<resources>
    <string name="app_name">Nozzlebook</string>
</resources>
