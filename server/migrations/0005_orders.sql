CREATE TABLE order_counters (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  year integer NOT NULL,
  last_sequence integer NOT NULL,
  PRIMARY KEY (business_id, year)
);

CREATE TABLE purchase_orders (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id uuid NOT NULL,
  supplier_id uuid NOT NULL,
  number text NOT NULL,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'sent', 'received', 'cancelled')),
  channel text CHECK (channel IN ('whatsapp', 'email')),
  note text,
  delivery_date date,
  currency text NOT NULL,
  estimated_total numeric NOT NULL DEFAULT 0,
  version integer NOT NULL DEFAULT 1,
  sent_at timestamptz(3),
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (business_id, id),
  UNIQUE (business_id, number),
  FOREIGN KEY (business_id, supplier_id) REFERENCES suppliers DEFERRABLE
);
CREATE INDEX ON purchase_orders (business_id, created_at, id);
CREATE INDEX ON purchase_orders (business_id, status, created_at, id);
CREATE INDEX ON purchase_orders (business_id, supplier_id, created_at, id);
CREATE INDEX ON purchase_orders (created_by);

CREATE TABLE order_lines (
  business_id uuid NOT NULL,
  order_id uuid NOT NULL,
  line_index integer NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  product_id uuid NOT NULL,
  quantity numeric(18, 4) NOT NULL CHECK (quantity > 0),
  unit measurement_unit NOT NULL,
  -- The price per `unit`.
  last_known_price numeric,
  PRIMARY KEY (business_id, order_id, line_index),
  FOREIGN KEY (business_id, order_id) REFERENCES purchase_orders ON DELETE CASCADE,
  FOREIGN KEY (business_id, product_id) REFERENCES products DEFERRABLE
);
CREATE INDEX ON order_lines (business_id, product_id) INCLUDE (order_id);

ALTER TABLE invoices ADD FOREIGN KEY (business_id, order_id) REFERENCES purchase_orders DEFERRABLE;
CREATE INDEX ON invoices (business_id, order_id) WHERE order_id IS NOT NULL;

-- A row is committed before SMTP is called, and deleted when SMTP refuses the message.
CREATE TABLE email_attempts (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  idempotency_key text,
  -- The order whose email is waiting for SMTP. Cleared with the outcome.
  pending_order_id uuid,
  is_accepted boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (business_id, id),
  UNIQUE (user_id, business_id, idempotency_key)
);
CREATE INDEX ON email_attempts (business_id, created_at);
