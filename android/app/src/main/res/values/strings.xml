<resources>
    <string name="app_name">Tunesift</string>
</resources>
