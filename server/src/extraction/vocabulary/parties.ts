import {createPrefixPattern, createTermPattern, createTermSource, splitTerms} from './termPattern.ts';

// Every pattern applies to text that normalizeText has returned.

const LEGAL_FORMS = `ltd., limited, plc, llp, l.l.c., inc., incorporated, corp., corporation, company, & co., co., pty ltd.,
  pte ltd., pvt. ltd., pvt. limited, private limited, sdn. bhd., s/b, bhd., s.l., s.l.u., s.l.l., s.a., s.a.u., s.a. de c.v., c.b., s.c., s. coop., s.a.r.l.,
  s.a.s., s.a.s.u., e.u.r.l., s.n.c., earl, gaec, scea, gmbh, gmbh & co. kg, mbh, ag, kg, ohg, gbr, ug, e.k., e.g.,
  s.r.l., s.r.l.s., s.p.a., soc. coop., lda., ltda., unipessoal lda., b.v., n.v., v.o.f., bvba, sprl`;

/** These are recognised even when OCR loses the space before them. */
const DISTINCTIVE_LEGAL_FORM = String.raw`(?:ltd|llc|gmbh|sdn\.? ?bhd|s\.l\.?u?|s\.a|s\.r\.l|s\.p\.a|b\.v|e\.k)\.?`;

/** A legal form that follows at least one other word. */
export const LEGAL_FORM_SUFFIX = new RegExp(
  `(?:(?<=[a-z)][ ,.]{1,3})${createTermSource(LEGAL_FORMS)}|(?<=[a-z]{3})${DISTINCTIVE_LEGAL_FORM})(?![a-z0-9&'-])`,
  'g',
);
export const LEGAL_FORM_PREFIX = createPrefixPattern(
  'sarl, sas, sasu, eurl, earl, gaec, scea, ets, etablissements',
);

const CUSTOMER_TERMS = `bill to, billed to, billing address, invoice to, invoiced to,
  invoice address, sold to, ship to, shipped to, shipping address, deliver to, delivered to, delivery to,
  delivery address, issued to, customer, client, buyer, consignee, recipient, attn, attention, cliente, facturar a,
  facturado a, datos del cliente, datos cliente, datos de facturacion, direccion de entrega, direccion de envio,
  direccion de facturacion, enviar a, destinatario, receptor, comprador, facture a, facturer a, livre a, livrer a,
  adresse de facturation, adresse de livraison, destinataire, acheteur, a l'attention de, kunde, kaufer,
  rechnungsempfanger, rechnungsadresse, rechnungsanschrift, rechnung an, lieferadresse, lieferanschrift, empfanger,
  warenempfanger, zahlbar durch, herrn, herr, frau, z.hd., spett.le, spettabile, spett., intestatario, destinazione,
  cessionario, luogo di consegna, exmo, exmos, adquirente, morada de entrega, factuuradres, afleveradres, factuur aan,
  klant, debiteur, t.a.v., messrs, committente, leistungsempfanger, adresse a, mme, monsieur, madame, sr., sra., sres.,
  dhr., mevr.`;
/** "Mr" addresses the customer, unless a legal form follows: "Mr Chips Ltd". */
const PERSONAL_TITLE = String.raw`^mrs?\b\.?(?!.*${LEGAL_FORM_SUFFIX.source})`;
export const CUSTOMER_LABEL = new RegExp(`${createPrefixPattern(CUSTOMER_TERMS).source}|${PERSONAL_TITLE}`);
/** Labels that are too common as words to count as a prefix. */
export const SHORT_CUSTOMER_LABEL = /^(to|for|bill|ship|sold|name|aan|an|para|firma|livre|doit)\s*(:|$)/;

const SUPPLIER_TERMS = `from, bill from, sold by, issued by, supplier, vendor, seller,
  remit to, remit, please remit to, remit payment to, pay to, payable to, make checks payable to,
  make all checks payable to, cheques payable to, account name, proveedor, emisor, datos del emisor, fournisseur,
  emetteur, vendeur, vendu par, lieferant, verkaufer, rechnungssteller, konto / zahlbar an, zahlbar an, kontoinhaber,
  fornitore, mittente, cedente, prestatore, service provider, fornecedor, emitente, leverancier, afzender, t.n.v., ten name van`;
export const SUPPLIER_LABEL = createPrefixPattern(SUPPLIER_TERMS);

export const PARTY_LABELS = [CUSTOMER_TERMS, SUPPLIER_TERMS].flatMap(splitTerms);

/** Turns a party's label into another field: "Customer code", "Customer signature". */
export const OTHER_PARTY_FIELD = createTermPattern(
  'code, codigo, codice, account, signature, copy, service, services',
);

/** A label in front of the name of either party. */
export const NAME_LABEL =
  /^(company|name|nombre|nombre empresa|empresa|razon social|raison sociale|societe|nom|ragione sociale|denominazione|nome|naam)\s*:/;

/** Stems of the trades that supply restaurants. */
export const SUPPLIER_TRADE = new RegExp(
  createTermSource(`food, wholesale, suppl, distrib, produce, farm, dairy, creamer, meats, butcher, fisher, baker, brew,
    roaster, wines, beverage, trading, import, market, merchant, depot, warehouse, cash & carry, & sons, brothers, enterprise, fruta, carnic, pescado,
    bodega, vinos, vins, bebida, comercial, aliment, mayorista, hermanos, hijos, suministro, boucherie, primeur, maree, domaine,
    fromage, grossiste, & fils, freres, handel, bedarf, getranke, metzgerei, backerei, brauerei, molkerei, weingut, ingrosso,
    caseificio, salumi, cantin, fratelli, f.lli, & figl, torrefaz, comercio, irmaos, & filhos, slagerij, bakkerij`),
);

/** The businesses that use the app, and so are the customer. */
export const CUSTOMER_TRADE = new RegExp(
  createTermPattern('cafe, caffe, bar, pub, inn, grill, diner, arms, lodge, club, chez, meson').source +
    '|' +
    createTermSource(`restaurant, ristorante, bistro, brasserie, cafeteria, eetcafe, tavern, taberna, tasca, asador, hotel,
      kitchen, eatery, pizzeria, trattoria, osteria, locanda, gasthof, gasthaus, gaststatte, wirtshaus, auberge,
      hospitality, cervejaria`),
);

export const BANK_NAME =
  /bank|banque|banco|banca|sparkasse|caixa|credit (agricole|mutuel)|paribas|\biban\b|\bbic\b|swift/;

export const STREET = new RegExp(
  createTermPattern(`street, st., road, rd., avenue, ave., lane, drive, way, blvd., boulevard, highway, suite, unit, floor,
    p.o. box, industrial estate, industrial park, business park, jalan, lot, calle, c/, avda., avenida, av., plaza, paseo,
    camino, ctra., carretera, poligono, pol. ind., nave, rue, chemin, allee, route, quai, cours, place, impasse, z.i.,
    z.a., cedex, postfach, via, viale, piazza, corso, rua, largo, estrada, travessa, praca, postbus`).source +
    '|(strasse|str\\.|weg|platz|gasse|straat|laan|plein|kade)(?![a-z])',
);

export const POSTCODE = /(?<![\d.,])\d{4,5}(?![\d]|[.,]\d)|\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z][a-z\d]\b/;

export const COUNTRY =
  createPrefixPattern(`united kingdom, united states, usa, uk, england, scotland, wales, ireland,
  australia, canada, spain, espana, france, germany, deutschland, osterreich, schweiz, suisse, switzerland, italy, italia,
  portugal, netherlands, the netherlands, nederland, belgie, belgique, belgium`);

export const CONTACT = new RegExp(
  `@|www\\.|https?:|${createTermPattern('tel, telephone, phone, fax, telefono, telf, tlf, tfno, telefon, telefone, telefoon, e-mail, email').source}`,
);

export const REGISTRATION =
  createTermPattern(`registered, reg. no, company no, inscrita, registro mercantil, siret,
  siren, rcs, capital, hrb, hra, amtsgericht, geschaftsfuhrer, rea, cap. soc., capital social, conservatoria, kvk, abn`);

export const SHARE_CAPITAL = /(capital(e| social| sociale| de)?|cap\. ?soc\.?|stammkapital)[ :€]*\d/;

/** Sentences and stamps that are printed where a name could be. */
export const COURTESY =
  createTermPattern(`thank, thanks, welcome, please, copy, original, duplicate, paid, powered by,
  signature, gracias, bienvenido, copia, merci, bienvenue, duplicata, exemplaire, danke, dank, willkommen, geehrte, grazie,
  obrigado, duplicado, processado, bedankt, welkom, logo`);

/** Domains that say nothing about their user's name. */
export const MAIL_PROVIDER =
  /^(gmail|googlemail|hotmail|outlook|live|yahoo|icloud|aol|gmx|web|t-online|orange|wanadoo|free|libero|sapo|btinternet|mail|email|example|pec|legalmail)$/;

/** The town in front of a letter's date: "Bremen, den". It applies to text as printed. */
export const DATELINE = /^\p{Lu}[\p{L} -]+, ?(den|le|a|il|li|em)?$/u;
