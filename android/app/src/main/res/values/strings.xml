<resources>
    <string name="app_name">Tunesift</string>
    <string name="sort_out_short_label">Sort out</string>
    <string name="sort_out_long_label">Sort out this song</string>
    <string name="voice_reply_timeout">Tunesift is taking too long. Your request is waiting, so open Tunesift to check on it.</string>
    <string name="voice_request_failed">Something went wrong. Open Tunesift to check on this song.</string>
</resources>
