-- Triggers only append to this queue, so that a large sync stays fast. `indexPendingRecords` empties it.
CREATE TABLE search_queue (
	sequence integer PRIMARY KEY AUTOINCREMENT,
	type text NOT NULL,
	record_id text NOT NULL
);
--> statement-breakpoint
-- `id` is the queue's `sequence`, so a higher one is a later change. A comment has `item_id` and no `project_id`.
CREATE TABLE search_documents (
	id integer PRIMARY KEY,
	type text NOT NULL,
	record_id text NOT NULL UNIQUE,
	project_id text,
	item_id text,
	title text NOT NULL
);
--> statement-breakpoint
-- Its rowid is `search_documents.id`. `foldText` has already removed case and accents.
CREATE VIRTUAL TABLE search_index USING fts5(title, body, tokenize = 'trigram case_sensitive 1');
--> statement-breakpoint
CREATE TRIGGER projects_search_insert AFTER INSERT ON projects BEGIN
	INSERT INTO search_queue (type, record_id) VALUES ('project', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER projects_search_update AFTER UPDATE ON projects
WHEN (old.name, old.bundle_id) IS NOT (new.name, new.bundle_id) BEGIN
	INSERT INTO search_queue (type, record_id) VALUES ('project', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER projects_search_delete AFTER DELETE ON projects BEGIN
	INSERT INTO search_queue (type, record_id) VALUES ('project', old.id);
END;
--> statement-breakpoint
CREATE TRIGGER items_search_insert AFTER INSERT ON items BEGIN
	INSERT INTO search_queue (type, record_id) VALUES ('item', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER items_search_update AFTER UPDATE ON items
WHEN (old.project_id, old.title, old.tags, old.source_ref, old.body) IS NOT (new.project_id, new.title, new.tags, new.source_ref, new.body) BEGIN
	INSERT INTO search_queue (type, record_id) VALUES ('item', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER items_search_delete AFTER DELETE ON items BEGIN
	INSERT INTO search_queue (type, record_id) VALUES ('item', old.id);
END;
--> statement-breakpoint
CREATE TRIGGER comments_search_insert AFTER INSERT ON comments BEGIN
	INSERT INTO search_queue (type, record_id) VALUES ('comment', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER comments_search_update AFTER UPDATE ON comments
WHEN (old.item_id, old.body) IS NOT (new.item_id, new.body) BEGIN
	INSERT INTO search_queue (type, record_id) VALUES ('comment', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER comments_search_delete AFTER DELETE ON comments BEGIN
	INSERT INTO search_queue (type, record_id) VALUES ('comment', old.id);
END;
--> statement-breakpoint
CREATE TRIGGER reviews_search_insert AFTER INSERT ON reviews BEGIN
	INSERT INTO search_queue (type, record_id) VALUES ('review', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER reviews_search_update AFTER UPDATE ON reviews
WHEN (old.project_id, old.title, old.nickname, old.body) IS NOT (new.project_id, new.title, new.nickname, new.body) BEGIN
	INSERT INTO search_queue (type, record_id) VALUES ('review', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER reviews_search_delete AFTER DELETE ON reviews BEGIN
	INSERT INTO search_queue (type, record_id) VALUES ('review', old.id);
END;
