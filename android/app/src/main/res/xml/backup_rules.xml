<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only the included paths are backed up. -->
<full-backup-content>
    <include domain="file" path="data/" />
    <include domain="file" path="automation/" />
    <include domain="file" path="reserved-hosts/" />
    <exclude domain="file" path="data/entitlement.json" />
    <exclude domain="file" path="data/weather/" />
</full-backup-content>
