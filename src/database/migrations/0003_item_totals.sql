-- Triggers keep these tables equal to `items`, so that counts and tag filters
-- take the same time however many items there are.
CREATE TABLE item_counts (
  project_id text NOT NULL,
  -- Empty without a release, because a key column cannot be null.
  release_id text NOT NULL,
  staged integer NOT NULL,
  status text NOT NULL,
  kind text NOT NULL,
  is_critical integer NOT NULL,
  item_count integer NOT NULL,
  PRIMARY KEY (project_id, release_id, staged, status, kind, is_critical)
) WITHOUT ROWID;
--> statement-breakpoint
-- The `items_by_status` index, once for each tag of an item.
CREATE TABLE item_tags (
  project_id text NOT NULL,
  tag text NOT NULL,
  kind text NOT NULL,
  status text NOT NULL,
  priority text NOT NULL,
  updated_at text NOT NULL,
  id text NOT NULL,
  severity text,
  platforms text NOT NULL,
  PRIMARY KEY (project_id, tag, kind, status, priority, updated_at, id)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE tag_counts (
  project_id text NOT NULL,
  tag text NOT NULL,
  item_count integer NOT NULL,
  PRIMARY KEY (project_id, tag)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TRIGGER tag_counts_insert AFTER INSERT ON item_tags BEGIN
  INSERT INTO tag_counts VALUES (new.project_id, new.tag, 1)
  ON CONFLICT DO UPDATE SET item_count = item_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER tag_counts_delete AFTER DELETE ON item_tags BEGIN
  UPDATE tag_counts SET item_count = item_count - 1
  WHERE project_id = old.project_id AND tag = old.tag;
  DELETE FROM tag_counts
  WHERE project_id = old.project_id AND tag = old.tag AND item_count = 0;
END;
--> statement-breakpoint
INSERT INTO item_counts
SELECT project_id, coalesce(release_id, ''), staged, status, kind, severity IS 'critical', count(*)
FROM items GROUP BY 1, 2, 3, 4, 5, 6;
--> statement-breakpoint
INSERT INTO item_tags
SELECT DISTINCT project_id, value, kind, status, priority, updated_at, items.id, severity, platforms
FROM items, json_each(items.tags);
--> statement-breakpoint
CREATE TRIGGER item_totals_insert AFTER INSERT ON items BEGIN
  INSERT INTO item_counts
  VALUES (new.project_id, coalesce(new.release_id, ''), new.staged, new.status, new.kind, new.severity IS 'critical', 1)
  ON CONFLICT DO UPDATE SET item_count = item_count + 1;
  INSERT INTO item_tags
  SELECT new.project_id, value, new.kind, new.status, new.priority, new.updated_at, new.id, new.severity, new.platforms
  FROM json_each(new.tags) WHERE true ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER item_totals_delete AFTER DELETE ON items BEGIN
  UPDATE item_counts SET item_count = item_count - 1
  WHERE (project_id, release_id, staged, status, kind, is_critical) =
    (old.project_id, coalesce(old.release_id, ''), old.staged, old.status, old.kind, old.severity IS 'critical');
  DELETE FROM item_counts
  WHERE item_count = 0 AND project_id = old.project_id AND release_id = coalesce(old.release_id, '');
  DELETE FROM item_tags
  WHERE tag IN (SELECT value FROM json_each(old.tags)) AND (project_id, kind, status, priority, updated_at, id) =
    (old.project_id, old.kind, old.status, old.priority, old.updated_at, old.id);
END;
--> statement-breakpoint
-- The delete trigger's statements, then the insert trigger's. A change of `sync_state` alone skips them.
CREATE TRIGGER item_totals_update
AFTER UPDATE OF project_id, release_id, staged, status, kind, severity, priority, tags, platforms, updated_at ON items BEGIN
  UPDATE item_counts SET item_count = item_count - 1
  WHERE (project_id, release_id, staged, status, kind, is_critical) =
    (old.project_id, coalesce(old.release_id, ''), old.staged, old.status, old.kind, old.severity IS 'critical');
  DELETE FROM item_counts
  WHERE item_count = 0 AND project_id = old.project_id AND release_id = coalesce(old.release_id, '');
  DELETE FROM item_tags
  WHERE tag IN (SELECT value FROM json_each(old.tags)) AND (project_id, kind, status, priority, updated_at, id) =
    (old.project_id, old.kind, old.status, old.priority, old.updated_at, old.id);
  INSERT INTO item_counts
  VALUES (new.project_id, coalesce(new.release_id, ''), new.staged, new.status, new.kind, new.severity IS 'critical', 1)
  ON CONFLICT DO UPDATE SET item_count = item_count + 1;
  INSERT INTO item_tags
  SELECT new.project_id, value, new.kind, new.status, new.priority, new.updated_at, new.id, new.severity, new.platforms
  FROM json_each(new.tags) WHERE true ON CONFLICT DO NOTHING;
END;
