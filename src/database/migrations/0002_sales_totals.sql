-- A report keeps its rows as JSON, which is too slow to sum. Triggers keep these
-- totals equal to the reports, whether an import, a sync or a restore wrote them.
CREATE TABLE sales_totals (
  measure text NOT NULL,
  code text NOT NULL,
  date text NOT NULL,
  sku text NOT NULL,
  territory text NOT NULL,
  report_id text NOT NULL,
  unit_count integer NOT NULL,
  whole integer NOT NULL,
  millionths integer NOT NULL,
  is_approximate integer NOT NULL,
  PRIMARY KEY (measure, code, date, sku, territory, report_id)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE VIEW sales_report_rows AS
SELECT
  report.id AS report_id,
  report.date,
  value ->> 'sku' AS sku,
  value ->> 'territory' AS territory,
  value ->> 'productType' AS product_type,
  value ->> 'units' AS units,
  value ->> 'currency' AS currency,
  value ->> 'proceeds' AS proceeds,
  value ->> 'isApproximate' AS is_approximate
FROM sales_reports AS report, json_each(report.report_rows);
--> statement-breakpoint
-- Proceeds are split at the decimal point as text, so that no step uses floating point.
CREATE VIEW sales_report_totals AS
SELECT
  'units' AS measure, product_type AS code, date, sku, territory, report_id,
  sum(units), sum(units), 0, 0
FROM sales_report_rows
GROUP BY report_id, date, product_type, sku, territory
UNION ALL
SELECT
  'proceeds', currency, date, sku, territory, report_id,
  sum(units),
  sum(CAST(proceeds AS integer)),
  sum(
    iif(proceeds LIKE '-%', -1, 1) *
    CAST(substr(proceeds || '000000', instr(proceeds || '.', '.') + 1, 6) AS integer)
  ),
  max(is_approximate)
FROM sales_report_rows
WHERE currency <> '' AND (proceeds GLOB '*[1-9]*' OR is_approximate)
GROUP BY report_id, date, currency, sku, territory;
--> statement-breakpoint
INSERT INTO sales_totals SELECT * FROM sales_report_totals;
--> statement-breakpoint
CREATE TRIGGER sales_totals_insert AFTER INSERT ON sales_reports BEGIN
  INSERT INTO sales_totals SELECT * FROM sales_report_totals WHERE report_id = new.id;
END;
--> statement-breakpoint
-- Naming each measure and code lets the deletes use the primary key.
CREATE TRIGGER sales_totals_delete AFTER DELETE ON sales_reports BEGIN
  DELETE FROM sales_totals
  WHERE measure IN ('units', 'proceeds') AND date = old.date AND report_id = old.id AND code IN (
    SELECT value ->> 'productType' FROM json_each(old.report_rows)
    UNION SELECT value ->> 'currency' FROM json_each(old.report_rows)
  );
END;
--> statement-breakpoint
CREATE TRIGGER sales_totals_update AFTER UPDATE OF date, report_rows ON sales_reports
WHEN old.date <> new.date OR old.report_rows <> new.report_rows BEGIN
  DELETE FROM sales_totals
  WHERE measure IN ('units', 'proceeds') AND date = old.date AND report_id = old.id AND code IN (
    SELECT value ->> 'productType' FROM json_each(old.report_rows)
    UNION SELECT value ->> 'currency' FROM json_each(old.report_rows)
  );
  INSERT INTO sales_totals SELECT * FROM sales_report_totals WHERE report_id = new.id;
END;
