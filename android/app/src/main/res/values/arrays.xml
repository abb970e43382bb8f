<resources>
    <string-array name="sort_out_synonyms">
        <item>sort out</item>
        <item>sort out this song</item>
        <item>sort out the current song</item>
    </string-array>
</resources>
