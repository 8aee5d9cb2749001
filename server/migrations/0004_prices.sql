-- A price series is (product_id, supplier_id, currency, includes_tax), ordered by (date, confirmed_at, invoice_id).
CREATE TABLE price_points (
  business_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  invoice_id uuid NOT NULL,
  product_id uuid NOT NULL,
  supplier_id uuid NOT NULL,
  date date NOT NULL,
  confirmed_at timestamptz(3) NOT NULL,
  currency text NOT NULL,
  includes_tax boolean NOT NULL,
  -- The net price per `unit`, as billed.
  unit_price numeric NOT NULL,
  unit measurement_unit NOT NULL,
  -- The net price per base unit of the product, and the quantity in that unit.
  normalized_price numeric NOT NULL,
  base_quantity numeric NOT NULL,
  PRIMARY KEY (business_id, invoice_id, product_id),
  FOREIGN KEY (business_id, invoice_id) REFERENCES invoices ON DELETE CASCADE,
  FOREIGN KEY (business_id, product_id) REFERENCES products DEFERRABLE,
  FOREIGN KEY (business_id, supplier_id) REFERENCES suppliers DEFERRABLE
);
-- currency and includes_tax are not keys, so that this also orders a supplier's prices across series.
CREATE INDEX ON price_points (business_id, supplier_id, product_id, date, confirmed_at, invoice_id)
  INCLUDE (currency, includes_tax, normalized_price, base_quantity);
CREATE INDEX ON price_points (business_id, product_id, date, confirmed_at, invoice_id)
  INCLUDE (supplier_id, currency, includes_tax, normalized_price);

-- An alert repeats the series and the position of its price point, so that lists need no lookup of the point.
CREATE TABLE price_alerts (
  business_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  invoice_id uuid NOT NULL,
  product_id uuid NOT NULL,
  supplier_id uuid NOT NULL,
  date date NOT NULL,
  confirmed_at timestamptz(3) NOT NULL,
  currency text NOT NULL,
  includes_tax boolean NOT NULL,
  previous_price numeric NOT NULL,
  new_price numeric NOT NULL,
  change_pct numeric NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (business_id, id),
  UNIQUE (business_id, invoice_id, product_id),
  FOREIGN KEY (business_id, invoice_id) REFERENCES invoices ON DELETE CASCADE,
  FOREIGN KEY (business_id, product_id) REFERENCES products DEFERRABLE,
  FOREIGN KEY (business_id, supplier_id) REFERENCES suppliers DEFERRABLE
);
CREATE INDEX ON price_alerts (business_id, date, id);
CREATE INDEX ON price_alerts (business_id, date, id) WHERE NOT read;
CREATE INDEX ON price_alerts (business_id, created_at) WHERE NOT read;
CREATE INDEX ON price_alerts (business_id, product_id, date);
