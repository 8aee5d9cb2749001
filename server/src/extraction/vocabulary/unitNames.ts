import type {Unit} from '../../domain/units.ts';

/** Normalised names. A container of one product (bag, bottle, keg) is a `unit`; an outer of several is a `case`. */
export const UNIT_NAMES: Record<Unit, string> = {
  kg: 'kg k kgs kgr kgm kilo kilos kilogram kilograms kilogramm kilogramme kilogramos quilo quilos k9',
  g: 'g gr grs grm gram grams gramm gramme grammes gramos grammi gramas',
  lb: 'lb lbs pound pounds 1b ib #',
  oz: 'oz 0z ounce ounces',
  l: 'l lt ltr lts ltrs litre litres liter liters litro litros litri',
  ml: 'ml',
  gal: 'gal ga gals gallon gallons',
  case: `case cases cs cse ca box boxes bx carton cartons ctn ctns crt ct cart crate crates tray trays outer
    caja cajas cj cja caj bulto bultos colis col caisse caisses cagette plateau plt cageot karton kartons krt kt ktn kar
    kiste kisten kst kasten ki harass steige stg cartone cartoni cassa casse cassetta collo colli caixa caixas cx cxs
    doos ds krat kratten kist grade`,
  unit: `unit units un uni und unid u ud uds unidad unidades unidade unite unites each ea e pc pcs pce piece pieces pza pzas
    pieza piezas pz pezzo pezzi nr n st stk stck stuck stueck stuk stuks item single sgl bag bags bg sack sacks saco
    sacos sac sachet sacco bolsa bolsas beutel zak bunch bunches bch bn manojo manojos botte bottes bund bd mazzo mazzi
    mz molho bos bottle bottles btl btls bt bot botella botellas bouteille bouteilles flasche flaschen fl bottiglia
    bottiglie garrafa garrafas fles flessen keg kegs cask firkin barrel bbl brl barril barriles fut futs fass fusto fust tub
    tubs jar jars tin tins can cans lata latas dose dosen blik pot bote tarro glas drum drm pail bucket seau eimer emmer
    cubo bidon kanister punnet punnets pun barquette bqt bandeja schale vaschetta bak bakje estuche est malla filet netz becher tube brick brik
    garrafao balde secchio latta barattolo busta pack packs pk pkt pck packet pkg
    paq paquete paquet pak packung pckg pacco conf cf pacote pct emb roll rolls rl rollo rouleau rolle rol rotolo
    loaf loaves head block wheel sleeve pair set doz dz dozen docena docenas dna douzaine dzn dutzend dtz duzia bib
    hour hours hrs hr std stunden horas heures ore uur m2 m3`,
};
