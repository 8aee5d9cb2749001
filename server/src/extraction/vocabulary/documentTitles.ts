import {createTermPattern} from './termPattern.ts';

/** Titles of priced documents that record no purchase. Applies to normalised text. */
export const NON_INVOICE_TITLE =
  createTermPattern(`menu, wine list, drinks list, price list, pricelist, price guide,
  catalogue, catalog, order form, order guide, statement, statement of account, remittance advice, reminder, quotation,
  quote, estimate, purchase order, payslip, carta, lista de precios, tarifa, tarifas, catalogo, extracto, estado de cuenta,
  presupuesto, la carte, carte des vins, tarif, tarifs, liste de prix, mercuriale, releve, devis, relance, speisekarte,
  getrankekarte, mittagskarte, preisliste, kontoauszug, offene posten, angebot, mahnung, zahlungserinnerung, listino,
  estratto conto, preventivo, ementa, cardapio, tabela de precos, lista de precos, extrato, orcamento, menukaart,
  prijslijst, rekeningoverzicht, rekeningafschrift, openstaande posten, offerte, herinnering, aanmaning`);
