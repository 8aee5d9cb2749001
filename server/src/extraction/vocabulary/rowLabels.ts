import {createTermMatcher} from './createTermMatcher.ts';

/** A sum, a tax or a payment: an amount that is not an invoice line. */
export const isSummaryLabel = createTermMatcher(`
  total*, subtot*, sub total, *totaal*, *summe, ^gesamt*, *gesamtbetrag, endbetrag, rechnungsbetrag, nettobetrag,
  bruttobetrag, warenwert, warennetto, ^netto$, ^brutto$, ^net$, ^nett$, ^goods$, ^gross$, ^suma, ^soma, ^somme,
  ^base, imponib*, imponible, incidencia, grondslag, montant h t, montant ttc, montant hors, net a payer, net ht,
  a payer, a pagar, da pagare, te betalen, zu zahlen, zahlbetrag, amount due, amount payable, net amount, net value,
  goods value, importe neto, importe bruto, netto merce, valor liquido, valor iliquido, to pay, balance, ^saldo,
  this invoice, net credit, ^vat, ^tax, ^taxes, ^taxable, sales tax, ^gst, ^hst, ^pst, ^qst, ^iva, ^igic, ^tva, taux tva, ^mwst,
  ^ust, *mehrwertsteuer, umsatzsteuer, ^btw, ^zzgl, ^plus vat, ^imposta, ^impuesto*, ^cash, ^card, ^change, ^visa,
  ^mastercard, credit card, debit card, ^tender*, ^paid, ^payment*, ^efectivo, ^tarjeta, ^cambio, ^especes,
  carte bancaire, ^contant*, ^resto, ^bar$, ^gegeben, ^ruckgeld, ^troco, ^rounding, ^dont, ^davon, ^of which`);

/** `Tax invoice` stands directly above a receipt's column headings without being one. */
export const isInvoiceTitle = createTermMatcher(
  '*invoice$, *receipt$, ^factura, ^facture, ^fattura, ^fatura',
);

/** A running total that is repeated at a page break. */
export const isCarriedForwardLabel = createTermMatcher(`
  carried forward, brought forward, carry forward, balance forward, carried over, c fwd, b fwd, ^c f$, ^b f$, ubertrag,
  uebertrag, vortrag, suma y sigue, suma anterior, a reporter, ^report$, ^report page, riporto, a riportare,
  a transportar, ^transportado, van vorige, over te dragen, continued`);

/** An item number with its label, which some layouts print in place of the name on the row of the amounts. */
export const isReferenceText = createTermMatcher(`
  ^art nr, ^artikel nr, ^artikelnummer, ^item no, ^item #, ^ref, ^sku, ^promo #, ^ean, ^upc, ^gtin, ^code, ^codigo, ^cod art*`);

/** A word that only announces a batch number or a date. */
export const isBatchLabel = createTermMatcher('^lot$, ^lote$, ^lotto$, ^batch$, ^dlc$, ^dluo$, ^mhd$, ^tht$');

/** Traceability data and references that are printed under or between descriptions. */
export const isNoteText = createTermMatcher(`
  ^lot, ^lote, ^lotto, ^lotnr, ^batch, ^partij, ^charge, ^chargen*, ^ch nr, gtin, ^isbn, ^serial, 
  best before, use by, ^bbd, ^bbe, ^exp, ^expiry, ^mhd, haltbar*, verbrauch bis, ^dlc, ^dluo, ^ddm, ^tht, ^cad,
  caducidad, ^scad*, ^validade, ^origin, ^origine, ^origen, ^origem, ^herkunft, ^herkomst, ^coo, country of origin,
  ^fao, ^albaran, ^n albaran, ^s albaran, delivery note, ^lieferschein*, bon de livraison, ^bl, ^ddt, ^pakbon,
  ^guia, ^order, your order, ^pedido, ^commande, ^ordine, ^bestellung, ^auftrag, ^note, ^notes, ^qty, prix au,
  ^page, ^seite, ^pagina, out of stock, back order*`);

export const isChargeText = createTermMatcher(`
  delivery, carriage, freight, shipping, postage, haulage, handling, surcharge, fee, fees, charge, charges, levy,
  deposit, deposits, crv, small order, minimum order, ^porte, portes, ^transport*, ^trasport*, gastos, envio, recargo,
  fianza, punto verde, ^envase*, frais,  livraison, consigne*, cotis*, eco part*, ecotaxe, *pfand*, *fracht*,
  versand*, ^lieferung, anlieferung, lieferkosten, *pauschale, *zuschlag, *gebuhr*, leergut, maut, spese, spedizione,
  cauzion*, contributo, conai, vasilhame, caucao, ^entrega, ^taxa, statiegeld, emballage, *toeslag, *kosten`);

/** Printed in place of an amount. */
export const isFreeOfChargeText = createTermMatcher(`
  ^free$, ^foc$, free of charge, no charge, ^n c$, gratis, gratuit*, offert*, omaggio, sconto merce, sin cargo,
  ^s c$, regalo, kostenlos, ^o b$, ohne berechnung, ^oferta$`);

/** A word of `2 each for 1.49` or `1.99 EUR/kg`. */
export const isPricingWord = createTermMatcher(`
  ^for$, ^per$, ^each$, ^size$, ^price$, ^qty$, ^eur$, ^euro$, ^gbp$, ^usd$, ^chf$, ^eur kg$, ^chf kg$, ^eur stk$, ^net kg$,
  ^net$, ^per kg$`);
