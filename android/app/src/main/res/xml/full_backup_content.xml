<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Keep the rules equal to those in data_extraction_rules.xml. -->
<full-backup-content>
    <exclude domain="file" path="player-photos" />
    <exclude domain="external" path="." />
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    <exclude domain="sharedpref" path="." />
</full-backup-content>
