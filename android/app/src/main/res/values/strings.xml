<resources>
    <string name="app_name">Tunesift</string>
    <string name="sort_out_short_label">Sort out</string>
    <string name="sort_out_long_label">Sort out this song</string>
    <string name="voice_reply_timeout">Tunesift is taking too long. Your request is queued, but it may be too late for this song. Open Tunesift to check.</string>
    <string name="voice_request_failed">Something went wrong. Open Tunesift to check on this song.</string>
</resources>
