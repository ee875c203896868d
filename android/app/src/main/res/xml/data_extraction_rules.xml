<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Only these paths are backed up, which leaves out the keychain's files. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
        <include domain="file" path="assets" />
        <include domain="file" path="mmkv" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="assets" />
        <include domain="file" path="mmkv" />
    </device-transfer>
</data-extraction-rules>
