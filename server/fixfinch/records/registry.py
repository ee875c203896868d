"""The record types. To add one, write its `data` model and list it here."""

from fixfinch.records.data import conflict, store, triage
from fixfinch.records.data.fields import RecordData

# Types whose id is a UUID. They are listed in `conflict`, because they get conflict copies.
UUID_DATA_MODELS = conflict.USER_DATA_MODELS

NATURAL_KEY_DATA_MODELS: dict[str, type[RecordData]] = {
    "triageEntry": triage.TriageEntryData,
    "review": store.ReviewData,
    "betaFeedback": store.BetaFeedbackData,
    "salesReport": store.SalesReportData,
    "analyticsDay": store.AnalyticsDayData,
    "perfMetric": store.PerfMetricData,
    "versionState": store.VersionStateData,
    "conflictCopy": conflict.ConflictCopyData,
}
