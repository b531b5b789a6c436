<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Only the included paths are backed up. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="data/" />
        <include domain="file" path="automation/" />
        <include domain="file" path="reserved-hosts/" />
        <exclude domain="file" path="data/entitlement.json" />
        <exclude domain="file" path="data/weather/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="data/" />
        <include domain="file" path="automation/" />
        <include domain="file" path="reserved-hosts/" />
        <exclude domain="file" path="data/entitlement.json" />
        <exclude domain="file" path="data/weather/" />
    </device-transfer>
</data-extraction-rules>
