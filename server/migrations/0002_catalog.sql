CREATE DOMAIN measurement_unit AS text
  CHECK (VALUE IN ('kg', 'g', 'lb', 'oz', 'l', 'ml', 'gal', 'unit', 'case'));

-- Clients generate ids, so each primary key includes business_id: an id reveals nothing about other businesses.
-- normalized_* columns hold the result of normalizeText in src/domain/text.ts.

CREATE TABLE categories (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  normalized_name text NOT NULL,
  PRIMARY KEY (business_id, id),
  UNIQUE (business_id, normalized_name)
);

CREATE TABLE suppliers (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  normalized_name text NOT NULL,
  contact_name text,
  phone text,
  email text,
  tax_id text,
  preferred_channel text NOT NULL DEFAULT 'whatsapp' CHECK (preferred_channel IN ('whatsapp', 'email')),
  archived boolean NOT NULL DEFAULT false,
  PRIMARY KEY (business_id, id)
);
CREATE INDEX ON suppliers (business_id, normalized_name, id);

CREATE TABLE supplier_categories (
  business_id uuid NOT NULL,
  supplier_id uuid NOT NULL,
  category_id uuid NOT NULL,
  PRIMARY KEY (business_id, supplier_id, category_id),
  FOREIGN KEY (business_id, supplier_id) REFERENCES suppliers ON DELETE CASCADE,
  FOREIGN KEY (business_id, category_id) REFERENCES categories ON DELETE CASCADE
);

-- merged_into_id always refers to a product that is not merged itself, so one lookup resolves an old id.
CREATE TABLE products (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  normalized_name text NOT NULL,
  category_id uuid,
  base_unit measurement_unit NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  merged_into_id uuid,
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, category_id) REFERENCES categories DEFERRABLE,
  FOREIGN KEY (business_id, merged_into_id) REFERENCES products ON DELETE CASCADE
);
CREATE INDEX ON products (business_id, normalized_name, id);
CREATE INDEX ON products (business_id, category_id, normalized_name, id);
CREATE INDEX ON products (business_id, merged_into_id) WHERE merged_into_id IS NOT NULL;
CREATE INDEX ON products USING gist (business_id, normalized_name gist_trgm_ops (siglen = 64));

-- supplier_id is null for an alias that the user typed on the product.
CREATE TABLE product_aliases (
  business_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  product_id uuid NOT NULL,
  supplier_id uuid,
  text text NOT NULL,
  alias_key text NOT NULL,
  pack_quantity numeric(18, 4),
  pack_unit measurement_unit,
  billed_unit measurement_unit,
  printed_pack_quantity numeric(18, 4),
  printed_pack_unit measurement_unit,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, product_id) REFERENCES products ON DELETE CASCADE,
  FOREIGN KEY (business_id, supplier_id) REFERENCES suppliers ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON product_aliases (business_id, alias_key, supplier_id);
CREATE UNIQUE INDEX ON product_aliases (business_id, alias_key) WHERE supplier_id IS NULL;
CREATE INDEX ON product_aliases (business_id, product_id);
