<!-- allowBackup does not cover device-to-device transfer. A copied sync queue would replay on a second phone. -->
<data-extraction-rules>
  <device-transfer>
    <exclude domain="database" path="." />
    <exclude domain="file" path="." />
    <exclude domain="sharedpref" path="." />
  </device-transfer>
</data-extraction-rules>
