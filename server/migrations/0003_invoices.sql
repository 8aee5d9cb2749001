CREATE TABLE invoices (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id uuid NOT NULL,
  supplier_id uuid,
  -- {name, taxId} of the supplier that confirmation matches or creates.
  new_supplier jsonb,
  order_id uuid,
  number text,
  normalized_number text,
  date date,
  -- Null stands for the business's currency.
  currency text,
  subtotal numeric(18, 2),
  tax numeric(18, 2),
  total numeric(18, 2),
  -- True when confirmation computed total from the lines and the tax.
  is_total_derived boolean NOT NULL DEFAULT false,
  line_total_sum numeric(18, 2) NOT NULL DEFAULT 0,
  prices_include_tax boolean NOT NULL DEFAULT false,
  status text NOT NULL CHECK (status IN ('processing', 'review', 'confirmed', 'failed')),
  failure_reason text,
  -- Null stands for a confidence of 1 in every field.
  field_confidence jsonb,
  extraction_raw jsonb,
  -- Counts retries, so that the job of an earlier attempt writes nothing.
  extraction_attempt integer NOT NULL DEFAULT 0,
  extraction_queued_at timestamptz(3),
  extraction_started_at timestamptz(3),
  -- Search reads the number, amounts and descriptions from search_text, and current names through the ids.
  search_text text NOT NULL DEFAULT '',
  product_ids uuid[] NOT NULL DEFAULT '{}',
  -- Puts unconfirmed invoices first in a descending list.
  sort_date date GENERATED ALWAYS AS (CASE WHEN status = 'confirmed' THEN date ELSE '9999-12-31' END) STORED,
  -- The business's threshold at the first confirmation.
  alert_threshold_pct numeric(6, 2),
  version integer NOT NULL DEFAULT 1,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  confirmed_at timestamptz(3),
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, supplier_id) REFERENCES suppliers DEFERRABLE,
  CHECK (status <> 'confirmed' OR (supplier_id, date, currency, total, alert_threshold_pct, confirmed_at) IS NOT NULL)
);
CREATE INDEX ON invoices (business_id, sort_date, created_at, id);
CREATE INDEX ON invoices (business_id, status, sort_date, created_at, id);
CREATE INDEX ON invoices (business_id, supplier_id, date);
CREATE INDEX ON invoices (business_id, date, id) INCLUDE (currency, supplier_id, total, line_total_sum)
  WHERE status = 'confirmed';
CREATE INDEX ON invoices (business_id, normalized_number);
CREATE INDEX ON invoices (business_id) WHERE status = 'processing';
CREATE INDEX ON invoices (created_by);
-- Every search scans the pending list, so it is kept at 512 kB.
CREATE INDEX ON invoices USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 512);
CREATE INDEX ON invoices USING gin (product_ids) WITH (gin_pending_list_limit = 512);

CREATE TABLE invoice_lines (
  business_id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  line_index integer NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  raw_description text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('product', 'charge', 'credit')),
  product_id uuid,
  quantity numeric(18, 4) NOT NULL,
  unit measurement_unit NOT NULL,
  unit_price numeric(18, 4) NOT NULL,
  discount_pct numeric(18, 4),
  line_total numeric(18, 2) NOT NULL,
  pack_quantity numeric(18, 4),
  pack_unit measurement_unit,
  -- A pending product or pack size is matched on every fetch, and stored at confirmation.
  is_product_pending boolean NOT NULL DEFAULT false,
  is_pack_pending boolean NOT NULL DEFAULT false,
  new_product jsonb,
  extracted_pack jsonb,
  -- Null stands for a confidence of 1 in every field.
  field_confidence jsonb,
  page_number integer,
  bounding_box jsonb,
  PRIMARY KEY (business_id, invoice_id, line_index),
  FOREIGN KEY (business_id, invoice_id) REFERENCES invoices ON DELETE CASCADE,
  FOREIGN KEY (business_id, product_id) REFERENCES products DEFERRABLE
);
CREATE INDEX ON invoice_lines (business_id, product_id);

-- The files as uploaded.
CREATE TABLE invoice_files (
  business_id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  file_number integer NOT NULL,
  mime_type text NOT NULL,
  page_count integer NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (business_id, invoice_id, file_number),
  FOREIGN KEY (business_id, invoice_id) REFERENCES invoices ON DELETE CASCADE
);

-- The upright JPEG of each page, to which bounding boxes refer.
CREATE TABLE invoice_pages (
  business_id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  page_number integer NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (business_id, invoice_id, page_number),
  FOREIGN KEY (business_id, invoice_id) REFERENCES invoices ON DELETE CASCADE
);

-- Images and PDFs are already compressed.
ALTER TABLE invoice_files ALTER content SET STORAGE EXTERNAL;
ALTER TABLE invoice_pages ALTER content SET STORAGE EXTERNAL;

-- One row, which tells a long queue from absent workers.
CREATE TABLE extraction_activity (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  last_job_started_at timestamptz(3)
);
INSERT INTO extraction_activity DEFAULT VALUES;
