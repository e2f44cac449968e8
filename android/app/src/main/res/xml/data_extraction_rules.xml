<!-- Android 12 and later. Only the listed files are copied. notifee's database must stay out:
     restored entries would be listed as scheduled although their alarms do not exist. -->
<data-extraction-rules>
    <!-- Photos would exceed the 25 MB quota, which stops the whole backup. -->
    <cloud-backup>
        <include domain="database" path="pourbook.db" />
        <include domain="database" path="pourbook.db-journal" />
        <include domain="database" path="pourbook.db-wal" />
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="pourbook.db" />
        <include domain="database" path="pourbook.db-journal" />
        <include domain="database" path="pourbook.db-wal" />
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
        <include domain="file" path="photos" />
    </device-transfer>
</data-extraction-rules>
