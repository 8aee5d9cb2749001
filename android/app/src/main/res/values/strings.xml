<resources>
    <string name="app_name">Pricelark</string>
</resources>
