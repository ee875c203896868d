"""Prints the OpenAPI document."""

import json

from pydantic.json_schema import models_json_schema

from fixfinch.records.data import conflict, store, triage, user

models = [user.ProjectData, user.ItemData, user.ReleaseData, user.CommentData, user.AttachmentData, triage.TriageEntryData, conflict.ConflictCopyData, store.ReviewData, store.SalesReportData, store.AnalyticsDayData, store.BetaFeedbackData, store.PerfMetricData, store.VersionStateData]
_, schema = models_json_schema([(m, "validation") for m in models], ref_template="#/components/schemas/{model}")
print(json.dumps({"openapi": "3.1.0", "info": {"title": "Fixfinch", "version": "1.0.0"}, "paths": {}, "components": {"schemas": schema["$defs"]}}, indent=2))
