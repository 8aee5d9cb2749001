import type {Unit} from '../../../src/domain/units.ts';
import {LANGUAGES, type Language} from '../labels.ts';

export interface CatalogItem {
  /** "|" separates the languages, in the order of LANGUAGES. */
  names: string;
  unit: Unit;
  price: number;
  packSize?: string;
}

// prettier-ignore
export const PRODUCTS: CatalogItem[] = [
  {names: 'Vine tomatoes|Tomate rama|Tomate grappe|Rispentomaten|Pomodori a grappolo|Tomate cacho|Trostomaten', unit: 'kg', price: 2.4},
  {names: 'Courgettes class 1|Calabacín cat. 1|Courgette cat. 1|Zucchini Kl. 1|Zucchine cat. 1|Curgete cat. 1|Courgette klasse 1', unit: 'kg', price: 1.9},
  {names: 'Lemons|Limones|Citrons|Zitronen|Limoni|Limões|Citroenen', unit: 'kg', price: 2.1},
  {names: 'Beef sirloin, dry aged 28 days, trimmed and vacuum packed|Lomo bajo de vaca madurado 28 días, limpio y envasado al vacío|Faux-filet de bœuf maturé 28 jours, paré et sous vide|Roastbeef 28 Tage gereift, pariert und vakuumiert|Controfiletto di manzo frollato 28 giorni, rifilato sottovuoto|Vazia de novilho maturada 28 dias, limpa e embalada a vácuo|Entrecote 28 dagen gerijpt, gevliesd en vacuüm verpakt', unit: 'kg', price: 27},
  {names: 'Chicken thigh boneless|Contramuslo de pollo|Haut de cuisse de poulet|Hähnchenkeule ohne Knochen|Sovracoscia di pollo|Coxa de frango|Kippendijfilet', unit: 'kg', price: 6.3},
  {names: 'Sea bass 400/600|Lubina 400/600|Bar 400/600|Wolfsbarsch 400/600|Branzino 400/600|Robalo 400/600|Zeebaars 400/600', unit: 'kg', price: 11},
  {names: 'King prawns 16/20|Langostino 16/20|Gambas 16/20|Garnelen 16/20|Gamberi 16/20|Camarão 16/20|Garnalen 16/20', unit: 'kg', price: 15},
  {names: 'Hard cheese 24 months|Queso curado 24 meses|Comté 24 mois|Bergkäse 24 Monate|Grana 24 mesi|Queijo curado 24 meses|Oude kaas 24 maanden', unit: 'kg', price: 18},
  {names: 'Double cream 38%|Nata 38%|Crème liquide 38%|Schlagsahne 38%|Panna 38%|Natas 38%|Slagroom 38%', unit: 'l', price: 4.2},
  {names: 'Orange juice|Zumo de naranja|Jus d’orange|Orangensaft|Succo d’arancia|Sumo de laranja|Sinaasappelsap', unit: 'l', price: 2.8},
  {names: 'Peeled tomatoes|Tomate pelado|Tomates pelées|Schältomaten|Pomodori pelati|Tomate pelado|Gepelde tomaten', unit: 'case', price: 24, packSize: '6x2.5kg'},
  {names: 'Whole milk|Leche entera|Lait entier|Vollmilch|Latte intero|Leite gordo|Volle melk', unit: 'case', price: 13, packSize: '12x1l'},
  {names: 'Butter unsalted|Mantequilla sin sal|Beurre doux|Süßrahmbutter|Burro|Manteiga sem sal|Roomboter', unit: 'case', price: 44, packSize: '20x250g'},
  {names: 'Sparkling water|Agua con gas|Eau gazeuse|Mineralwasser|Acqua frizzante|Água com gás|Bruiswater', unit: 'case', price: 10, packSize: '24 x 33cl'},
  {names: 'Red wine reserve 2021, oak aged, estate bottled|Vino tinto reserva 2021, crianza en roble, embotellado en origen|Vin rouge réserve 2021, élevé en fût, mis en bouteille au domaine|Rotwein Reserve 2021, im Eichenfass gereift, Gutsabfüllung|Vino rosso riserva 2021, affinato in rovere, imbottigliato all’origine|Vinho tinto reserva 2021, estágio em carvalho, engarrafado na quinta|Rode wijn reserva 2021, op eiken gerijpt, op het domein gebotteld', unit: 'case', price: 58, packSize: '6x75cl'},
  {names: 'Frozen chips 10mm|Patata congelada 10mm|Frites surgelées 10mm|Pommes frites 10mm|Patate surgelate 10mm|Batata congelada 10mm|Diepvriesfriet 10mm', unit: 'case', price: 19, packSize: '4x2.5kg'},
  {names: 'Spaghetti no. 5|Espagueti nº 5|Spaghetti n° 5|Spaghetti Nr. 5|Spaghetti n. 5|Esparguete n.º 5|Spaghetti nr. 5', unit: 'case', price: 21, packSize: '24x500g'},
  {names: 'Olive oil extra virgin|Aceite de oliva virgen extra|Huile d’olive vierge extra|Olivenöl nativ extra|Olio extravergine|Azeite virgem extra|Olijfolie extra vierge', unit: 'unit', price: 38, packSize: '5l'},
  {names: 'Flour type 00|Harina de fuerza|Farine T55|Weizenmehl 405|Farina 00|Farinha T65|Tarwebloem', unit: 'unit', price: 17, packSize: '25kg'},
  {names: 'Coffee beans house blend|Café en grano mezcla|Café en grains|Kaffeebohnen Hausmischung|Caffè in grani|Café em grão|Koffiebonen huismelange', unit: 'unit', price: 16, packSize: '1kg'},
  {names: 'Lager keg|Barril de cerveza|Fût de bière blonde|Pils Fass|Fusto birra chiara|Barril de cerveja|Fust pils', unit: 'unit', price: 112, packSize: '30l'},
  {names: 'Sourdough loaf|Hogaza de masa madre|Pain au levain|Sauerteigbrot|Pagnotta|Pão de massa mãe|Zuurdesembrood', unit: 'unit', price: 3.1},
  {names: 'Avocado|Aguacate|Avocat|Avocado|Avocado|Abacate|Avocado', unit: 'unit', price: 0.9},
  {names: 'Basil bunch|Albahaca manojo|Basilic botte|Basilikum Bund|Basilico mazzo|Manjericão molho|Basilicum bos', unit: 'unit', price: 1.2},
  {names: 'Takeaway container with hinged lid, compostable, 3 compartments|Envase para llevar con tapa, compostable, 3 compartimentos|Barquette à emporter avec couvercle, compostable, 3 compartiments|Menübox mit Klappdeckel, kompostierbar, 3 Fächer|Contenitore da asporto con coperchio, compostabile, 3 scomparti|Embalagem take-away com tampa, compostável, 3 divisórias|Maaltijdbox met klapdeksel, composteerbaar, 3 vakken', unit: 'unit', price: 0.22},
];

// prettier-ignore
export const DEPOSIT: CatalogItem = {names: 'Keg deposit|Fianza barril|Consigne fût|Pfand Fass|Cauzione fusto|Caução barril|Statiegeld fust', unit: 'unit', price: 30};
// prettier-ignore
export const RETURNED_CRATE: CatalogItem = {names: 'Empty crates returned|Devolución envases|Retour caisses vides|Leergut zurück|Reso casse vuote|Devolução vasilhame|Retour kratten', unit: 'unit', price: 4};

export const GROUP_HEADINGS = [
  'CHILLED|REFRIGERADO|FRAIS|FRISCHE|FRESCO|REFRIGERADOS|KOELVERS',
  'DRY GOODS|SECO|ÉPICERIE|TROCKENWARE|SECCO|MERCEARIA|DROOGWAREN',
];
export const BATCH_NOTE =
  'Batch ######|Lote ######|Lot ######|Charge ######|Lotto ######|Lote ######|Partij ######';

export const LISTING_TITLES = {
  menu: 'Evening menu|Nuestra carta|Menu du soir|Speisekarte|Menù|Ementa|Menukaart',
  priceList:
    'Price list|Lista de precios|Tarif professionnel|Preisliste|Listino prezzi|Tabela de preços|Prijslijst',
  statement:
    'Statement of account|Extracto de cuenta|Relevé de compte|Kontoauszug|Estratto conto|Extrato de conta|Rekeningoverzicht',
};

export function translate(names: string, language: Language): string {
  return names.split('|')[LANGUAGES.indexOf(language)] ?? names;
}
