import type {
  ItemKind,
  ItemPriority,
  ItemSeverity,
  ItemStatus,
} from "../../domain/items";
import type {
  AdjustmentReason,
  ImportNotice,
  SkipReason,
} from "../importBatch";

export interface TrackerComment {
  /** Recognizes the comment in a later export. Repeated keys are told apart by their order. */
  key: string;
  body: string;
  createdAt?: string;
}

export interface TrackerRelease {
  version: string;
  targetDate?: string;
  notes?: string;
}

/** An issue of another tracker, in Fixfinch's terms. A field is undefined when the file does not give it. */
export interface TrackerIssue {
  /** Recognizes the issue in a later export. */
  key: string;
  rowNumber?: number;
  reference?: string;
  title: string;
  body?: string;
  kind?: ItemKind;
  status?: ItemStatus;
  priority?: ItemPriority;
  severity?: ItemSeverity;
  tags?: string[];
  effort?: number;
  release?: TrackerRelease;
  createdAt?: string;
  updatedAt?: string;
  comments: TrackerComment[];
}

export interface TrackerFile {
  /** The repository, team or project that the file names. */
  projectName: string | undefined;
  issues: TrackerIssue[];
  skipped: ImportNotice<SkipReason>[];
  adjusted: ImportNotice<AdjustmentReason>[];
}
