<resources>
    <string name="app_name">Fanfare</string>
    <string name="next">Next</string>
    <string name="pause">Pause</string>
    <string name="phone_not_connected_message">Move closer and open Fanfare on it.</string>
    <string name="phone_not_connected_title">Phone not connected</string>
    <string name="play">Play</string>
    <string name="stop">Stop</string>
    <string name="update_required_message">Your phone and watch need the same version.</string>
    <string name="update_required_title">Update Fanfare</string>
</resources>
