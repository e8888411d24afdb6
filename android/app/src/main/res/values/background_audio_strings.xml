<resources>
    <string name="game_notification_title">Game in progress</string>
    <string name="game_notification_text">Intros keep playing while your phone is locked.</string>
</resources>
