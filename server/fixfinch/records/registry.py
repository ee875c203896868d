"""The record types. To add one, write its `data` model and list it here."""

from fixfinch.records.data import store, triage, user
from fixfinch.records.data.fields import RecordData

# The id is a UUID, and a losing edit is saved as a conflict copy.
USER_DATA_MODELS: dict[str, type[RecordData]] = {
    "project": user.ProjectData,
    "item": user.ItemData,
    "release": user.ReleaseData,
    "comment": user.CommentData,
    "attachment": user.AttachmentData,
}

# The id is a natural key, and a losing edit is dropped.
NATURAL_KEY_DATA_MODELS: dict[str, type[RecordData]] = {
    "triageEntry": triage.TriageEntryData,
    "review": store.ReviewData,
    "betaFeedback": store.BetaFeedbackData,
    "salesReport": store.SalesReportData,
    "analyticsDay": store.AnalyticsDayData,
    "perfMetric": store.PerfMetricData,
    "versionState": store.VersionStateData,
}
