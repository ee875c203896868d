<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only these paths are backed up, which leaves out the keychain's files. -->
<full-backup-content>
    <include domain="database" path="." />
    <include domain="file" path="assets" />
    <include domain="file" path="mmkv" />
</full-backup-content>
