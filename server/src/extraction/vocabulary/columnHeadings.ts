export type ColumnRole =
  | 'description'
  | 'code'
  | 'ordered'
  | 'quantity'
  | 'weight'
  | 'unit'
  | 'pack'
  | 'price'
  | 'discount'
  | 'tax'
  | 'total'
  | 'other';

/** The first entry that matches a heading gives its role, so compound terms precede their parts. */
export const COLUMN_HEADINGS: {role: ColumnRole; terms: string}[] = [
  {
    role: 'description',
    terms: `*descri*, *designa*, *bezeichnung*, *beschreibung*, *omschrijving*, details, detalle, particulars, concepto,
      libelle*, denomina*, discriminacao, benaming, product name, item name, artikeltext, intitule`,
  },
  {
    role: 'other',
    terms: `rsp, rrp, msrp, srp, uvp, retail, por, margin, back order*, b o, to follow, outstanding, short, pendiente,
      reliquat, tara, tare, lot, lote, lotto, batch, partij, bbe, mhd, dlc, dluo, tht, origin*, origen, herk*, brand, marca,
      marque, label, date, fecha, datum, data, pos, position, ^ln$, ^line$, ^linea$, ^ligne$, ^riga$, abv, loc,
      reason, motif, motivo, grund, reden, remark*, comment*, bemerkung*, observa*, provenance, provenienza, country,
      gross weight, poids brut, peso bruto, peso lordo, bruttogewicht, ^retour$, ^returned$, ^returns$`,
  },
  {
    role: 'tax',
    terms: `vat rate, tax rate, gst rate, vat code, tax code, code tva, cod iva, btw code, aliquota, aliq, steuersatz`,
  },
  {
    role: 'code',
    terms: `code, codigo, codice, cod, sku, ref, referen*, referencia, ean, upc, gtin, plu, barcode, item no, item #,
      item number, item id, product no, product number, product #, part no, part number, art nr, art no, artikel nr,
      artikelnummer, no article, n article, numero, number, nummer, ^nr$, ^no$, ^#$, ^art$, ^prod$`,
  },
  {
    role: 'ordered',
    terms: `*rdered, ord, order qty, qty order, bestel*, pedid*, command*, qte cde, ordinat*, encomend*`,
  },
  {
    role: 'total',
    terms: `total price, total cost, exten*, ext, line price, prix total, precio total, preco total, prezzo totale,
      gesamtpreis, ges preis, g preis, totaalprijs, totale prijs`,
  },
  {
    role: 'price',
    terms: `*price*, *preis*, prix*, precio*, prezz*, preco*, *prijs*, cost, coste, costo, rate, tarif*, tarief, pu, puht, pvp, listino,
      p unit*, pr unit*, px, up, ep, vk, unitario, valor unit*, v unit*, vl unit*, imp unit*, unit value, ^list$`,
  },
  {
    role: 'discount',
    terms: `disc*, dsc, dto*, dcto, desc, descuento*, desconto*, rem, remise*, rabat*, rab, sconto, sconti, sc,
      korting*, kort, allowance, nachlass, bonif*, promo, saving*, ristourne`,
  },
  {
    role: 'weight',
    terms: `weight, wt, wgt, *gewicht, poids, pds, peso, kg, kgs, kilo*, lb, lbs, pounds, litres, litros, liter, litri`,
  },
  {
    role: 'pack',
    terms: `pack*, size, inhalt, inhoud, colisage, cont, contenu, conditionnement, cond, condt, cdt, pcb, formato, format, envase,
      gebinde, verpakking, vpe, confezione, embalagem, uds caja, u c, per case, pz ct, pz conf, pz x ct`,
  },
  {
    role: 'total',
    terms: `excl*, incl*, ex vat, inc vat, ex gst, inc gst, ex btw, sin iva, con iva, s iva, c iva, sem iva, com iva,
      ht, ttc, mtht, hors t*, ohne mwst, ohne ust, inkl, exkl, zzgl, before tax`,
  },
  {
    role: 'tax',
    terms: `vat, tax*, tx, gst, hst, iva, igic, tva, mwst, ust, btw, cuota, steuer, impuesto*, imposta`,
  },
  {
    role: 'quantity',
    terms: `*qty*, quant*, qnty, qte*, qta, qt, qtd*, cant, cantidad*, ctd, *menge, anzahl, anz, aantal, aant, hoev*, quan, mge, udes,
      shipped, shp, ship, supplied, deliver*, deld, invoiced, geliefert, geleverd, livre*, servid*, units, unidades,
      uds, unid, cases, cs, cajas, bultos, colis, colli, bottles, btls, botellas, pieces, pcs, piezas, pezzi, stuck,
      stk, stuks, hours, hrs, nombre, nb, saldo, sale, sold, cartons, ctns, cartoni, caixas, kisten, singles`,
  },
  {
    role: 'total',
    terms: `*total*, totaal*, amount, amt, value, net, nett, netto, neto, goods, *betrag, summe, gesamt*, *wert, importe,
      importo, imp, imponibile, montant, mt, valor, valore, *bedrag, suma, base, credit`,
  },
  {
    role: 'unit',
    terms: `unit, uom, um, per, *einheit, einh, me, eenheid, eenh, unite, unidad, unidade, unita, ud, un, uv, uf`,
  },
  {
    role: 'description',
    terms: `item*, product*, produit*, produto*, prodott*, produkt*, articl*, articul*, articol*, artigo*, artikel*,
      service*, genero, mercancia, merce, leistung*, ware, name, text, activity`,
  },
];
