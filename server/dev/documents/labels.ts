export const LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One entry per language, in the order of LANGUAGES; "|" separates synonyms. */
// prettier-ignore
const LABEL_SYNONYMS = {
  invoice: ['Invoice|Tax Invoice|Sales Invoice', 'Factura|Factura de venta', 'Facture', 'Rechnung', 'Fattura|Fattura accompagnatoria', 'Fatura|Fatura-Recibo', 'Factuur|Verkoopfactuur'],
  creditNote: ['Credit Note|Credit Memo', 'Factura rectificativa|Abono', 'Avoir', 'Gutschrift|Rechnungskorrektur', 'Nota di credito', 'Nota de crédito', 'Creditnota|Creditfactuur'],
  deliveryNote: ['Delivery Note', 'Albarán', 'Bon de livraison', 'Lieferschein', 'Documento di trasporto', 'Guia de remessa', 'Pakbon'],
  number: ['Invoice no.|Number|Invoice #|Document No|Our ref.', 'Nº factura|Número|Nº documento', 'N° de facture|Numéro|Pièce n°', 'Rechnungsnummer|Beleg-Nr.|Rechnung Nr.|Nummer', 'Numero|N. documento|Nr. fattura', 'N.º|Número|Documento n.º', 'Factuurnummer|Nummer|Factuurnr.'],
  date: ['Date|Invoice date|Tax point|Issued', 'Fecha|Fecha factura|Fecha de emisión', 'Date|Date de facture|Émise le', 'Datum|Rechnungsdatum|Belegdatum', 'Data|Data documento|Data fattura', 'Data|Data de emissão', 'Datum|Factuurdatum'],
  dueDate: ['Due date|Payment due|Pay by', 'Vencimiento|Fecha vto.', "Échéance|Date d'échéance", 'Fällig am|Zahlbar bis', 'Scadenza|Data scadenza', 'Vencimento|Data de vencimento', 'Vervaldatum'],
  orderDate: ['Order date|Ordered on', 'Fecha pedido', 'Date de commande', 'Bestelldatum|Auftragsdatum', 'Data ordine', 'Data da encomenda', 'Besteldatum|Orderdatum'],
  orderNumber: ['Order no.|PO number|Your ref.', 'Nº pedido|Su pedido', 'N° de commande|Votre réf.', 'Auftrags-Nr.|Ihre Bestellung', 'N. ordine|Vs. rif.', 'Encomenda n.º|V/ Ref.', 'Ordernummer|Uw referentie'],
  customerNumber: ['Account no.|Customer #|A/C', 'Cód. cliente|Nº cliente', 'Code client|N° client', 'Kundennummer|Kd.-Nr.', 'Cod. cliente', 'Cliente n.º', 'Debiteurnummer|Klantnr.'],
  customer: ['Bill to|Invoice to|Sold to|Customer', 'Cliente|Facturar a|Datos del cliente', 'Client|Facturé à|Adresse de facturation', 'Rechnungsempfänger|Kunde', 'Spett.le|Destinatario|Cliente', 'Exmo.(s) Sr.(s)|Cliente', 'Factuuradres|Aan|Klant'],
  taxId: ['VAT no.|Tax ID', 'CIF|NIF', 'N° TVA|TVA intracom.', 'USt-IdNr.', 'P.IVA|Partita IVA', 'NIF|Contribuinte', 'BTW-nr.'],
  rowNumber: ['#|Line', 'Lín.', 'N°', 'Pos.', 'Riga', 'Lin.', 'Nr.'],
  itemCode: ['Code|Item #|SKU', 'Código|Ref.', 'Réf.|Code', 'Art.-Nr.', 'Codice|Cod. art.', 'Código|Ref.', 'Artikelnr.|Code'],
  description: ['Description|Product|Item|Details', 'Descripción|Concepto|Artículo', 'Désignation|Libellé|Produit', 'Bezeichnung|Artikel', 'Descrizione|Prodotto', 'Descrição|Designação|Artigo', 'Omschrijving|Artikel'],
  packSize: ['Pack|Size|Pack/Size', 'Formato|Envase', 'Cond.|Colisage', 'Inhalt|Gebinde', 'Conf.|Formato', 'Emb.', 'Inhoud|Verpakking'],
  orderedQuantity: ['Ordered|Ord|Pcs', 'Pedido|Bultos', 'Commandé|Colis', 'Bestellt|Kolli', 'Ordinato|Colli', 'Encom.|Volumes', 'Besteld|Colli'],
  quantity: ['Qty|Quantity|Shipped|Supplied', 'Cantidad|Cant.', 'Qté|Quantité|Livré', 'Menge|Geliefert', 'Q.tà|Quantità', 'Qtd.|Quantidade', 'Aantal|Geleverd'],
  unit: ['Unit|UOM|Per', 'Ud.|Unidad', 'Unité|U.', 'Einheit|ME', 'U.M.', 'Un.', 'Eenheid'],
  unitPrice: ['Unit price|Price|Rate', 'Precio|P. unit.', 'P.U. HT|Prix unit.', 'Einzelpreis|Preis|E-Preis', 'Prezzo|Prezzo unit.', 'Preço|Pr. unit.', 'Prijs|Stukprijs'],
  discount: ['Disc %|Discount', 'Dto. %|% Dto', 'Rem. %|Remise', 'Rabatt|Rab. %', 'Sconto|Sc. %', 'Desc. %', 'Korting'],
  taxRate: ['VAT %|Tax', '% IVA', 'TVA', 'MwSt.|USt %', 'IVA', 'IVA|Taxa', 'BTW'],
  lineTotal: ['Amount|Total|Net|Extension|Value', 'Importe|Total', 'Montant HT|Total HT', 'Betrag|Gesamt|G-Preis', 'Importo|Totale', 'Valor|Total', 'Bedrag|Totaal'],
  subtotal: ['Subtotal|Net total|Goods total|Total excl. tax', 'Base imponible|Subtotal', 'Total HT|Net HT|Sous-total', 'Nettobetrag|Zwischensumme|Warenwert', 'Imponibile|Totale merce', 'Total ilíquido|Subtotal|Mercadoria', 'Subtotaal|Totaal excl. BTW'],
  tax: ['VAT|Tax', 'IVA|Cuota IVA', 'TVA|Montant TVA', 'MwSt.|zzgl. USt.', 'IVA|Imposta', 'IVA', 'BTW'],
  includedTax: ['Includes tax', 'IVA incluido', 'dont TVA', 'enth. MwSt.', 'di cui IVA', 'IVA incluído', 'waarvan BTW'],
  total: ['Total|Invoice total|Total due|Amount payable|Grand total', 'Total factura|Total|Total a pagar', 'Total TTC|Net à payer', 'Gesamtbetrag|Rechnungsbetrag|Endbetrag', 'Totale documento|Totale fattura|Totale', 'Total|Total a pagar|Total do documento', 'Totaal|Te betalen|Totaal incl. BTW'],
  deliveryFee: ['Delivery|Carriage|Fuel surcharge', 'Portes', 'Frais de port', 'Versandkosten|Fracht', 'Spese di trasporto', 'Portes', 'Bezorgkosten'],
  previousBalance: ['Previous balance', 'Saldo anterior', 'Ancien solde', 'Alter Saldo', 'Saldo precedente', 'Saldo anterior', 'Vorig saldo'],
  accountBalance: ['Account balance|Total outstanding', 'Saldo pendiente', 'Solde du compte', 'Offener Saldo', 'Saldo attuale', 'Saldo atual', 'Openstaand saldo'],
  carriedForward: ['Carried forward', 'Suma y sigue', 'À reporter', 'Übertrag', 'Riporto', 'A transportar', 'Transport'],
  page: ['Page', 'Página', 'Page', 'Seite', 'Pagina', 'Página', 'Pagina'],
  cash: ['Cash', 'Efectivo', 'Espèces', 'Bar', 'Contanti', 'Numerário', 'Contant'],
  change: ['Change', 'Cambio', 'Rendu', 'Rückgeld', 'Resto', 'Troco', 'Wisselgeld'],
  countUnit: ['each|ea|pc', 'ud|uds', 'pce|U', 'Stk|St', 'pz|nr', 'un', 'st|stuk'],
  caseUnit: ['case|cs|box', 'caja|cj', 'carton|colis', 'Karton|Kiste', 'ct|cartone', 'cx|caixa', 'doos|krat'],
  terms: ['Payment within 30 days. Please report shortages within 24 hours.', 'Pago a 30 días. No se admiten reclamaciones pasadas 24 horas.', 'Paiement à 30 jours. Indemnité forfaitaire de recouvrement : 40,00 €.', 'Zahlbar innerhalb von 14 Tagen ohne Abzug.', 'Pagamento a 30 giorni data fattura.', 'Pagamento a 30 dias. Processado por programa certificado n.º 4821/AT.', 'Betaling binnen 14 dagen onder vermelding van het factuurnummer.'],
};

export type Labels = Record<keyof typeof LABEL_SYNONYMS, string>;

/** Returns the labels of language. selectSynonym defaults to the first synonym. */
export function getLabels(
  language: Language,
  selectSynonym = (synonyms: string[]): string | undefined => synonyms[0],
): Labels {
  const languageIndex = LANGUAGES.indexOf(language);
  const entries = Object.entries(LABEL_SYNONYMS).map(([key, synonymsByLanguage]) => [
    key,
    selectSynonym(synonymsByLanguage[languageIndex]?.split('|') ?? []),
  ]);
  return Object.fromEntries(entries) as Labels;
}
