<?xml version="1.0" encoding="utf-8"?>
<!-- From API 31, allowBackup="false" disables cloud backup but not device transfer. -->
<data-extraction-rules>
    <device-transfer>
        <!-- react-native-keychain's ciphertext is unreadable without this device's Keystore. -->
        <exclude
            domain="file"
            path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
