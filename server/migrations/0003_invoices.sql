CREATE TABLE invoices (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id uuid NOT NULL,
  supplier_id uuid,
  order_id uuid,
  number text,
  normalized_number text,
  date date,
  currency text NOT NULL,
  subtotal numeric(18, 2),
  tax numeric(18, 2),
  total numeric(18, 2),
  line_total_sum numeric(18, 2) NOT NULL DEFAULT 0,
  prices_include_tax boolean NOT NULL DEFAULT false,
  status text NOT NULL CHECK (status IN ('processing', 'review', 'confirmed', 'failed')),
  failure_reason text,
  extraction_raw jsonb,
  -- The business's threshold at the first confirmation.
  alert_threshold_pct numeric(6, 2),
  version integer NOT NULL DEFAULT 1,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  confirmed_at timestamptz(3),
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, supplier_id) REFERENCES suppliers DEFERRABLE
);
CREATE INDEX ON invoices (business_id, supplier_id, date);
CREATE INDEX ON invoices (business_id, date);

CREATE TABLE invoice_lines (
  business_id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  line_index integer NOT NULL,
  raw_description text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('product', 'charge', 'credit')),
  product_id uuid,
  quantity numeric(18, 4) NOT NULL,
  unit measurement_unit NOT NULL,
  unit_price numeric(18, 4) NOT NULL,
  discount_pct numeric(7, 4),
  line_total numeric(18, 2) NOT NULL,
  pack_quantity numeric(18, 4),
  pack_unit measurement_unit,
  PRIMARY KEY (business_id, invoice_id, line_index),
  FOREIGN KEY (business_id, invoice_id) REFERENCES invoices ON DELETE CASCADE,
  FOREIGN KEY (business_id, product_id) REFERENCES products DEFERRABLE
);
CREATE INDEX ON invoice_lines (business_id, product_id);
