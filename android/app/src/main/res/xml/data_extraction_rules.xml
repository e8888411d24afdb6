<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12+. Teams reach a new phone. Player photos, the cropper's copies of them in external
  storage, the session token and the Google account cached in shared preferences do not.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="player-photos" />
        <exclude domain="external" path="." />
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="player-photos" />
        <exclude domain="external" path="." />
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
