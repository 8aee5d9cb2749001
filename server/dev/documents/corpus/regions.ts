import type {Language} from '../labels.ts';

/** In the patterns, # is a digit and * is a surname. "|" separates alternatives. */
export interface Region {
  language: Language;
  locale: string;
  currency: string;
  taxRates: string[];
  surnames: string;
  supplierPatterns: string;
  customerPatterns: string;
  streetPatterns: string;
  cityPatterns: string;
  phonePattern: string;
  taxIdPattern: string;
}

const ENGLISH_NAMES = {
  language: 'en',
  surnames:
    'Ashdown|Birkett|Calloway|Denholm|Eastlake|Farrow|Garrity|Holloway|Kestrel|Loxley|Northgate|Penrose',
  customerPatterns: "The * Arms|* Kitchen|*'s Bistro|Salt & *|* House Ltd|Little *",
} as const;

const GERMAN_NAMES = {
  language: 'de',
  surnames: 'Achterberg|Brügmann|Dornfeld|Eichhorn|Göttling|Lindauer|Rehbein|Wallner',
  customerPatterns: 'Gasthaus *|Café *|Zum alten *|* Gastro GmbH',
  streetPatterns: 'Lindenstraße ##|Am Hafen #|Mühlweg ##',
} as const;

// prettier-ignore
export const REGIONS: Region[] = [
  {
    ...ENGLISH_NAMES, locale: 'en-GB', currency: 'GBP', taxRates: ['0', '20'],
    supplierPatterns: '* Fine Foods Ltd|* & Daughters|* Provisions|J. * (Wholesale) Limited|* Larder',
    streetPatterns: '## Quarry Road|Unit #, Riverside Estate|# Market Row',
    cityPatterns: 'Leeds LS# #AB|Norwich NR# #JT|Exeter EX# #DW',
    phonePattern: 'Tel 01632 960###', taxIdPattern: 'GB ### #### ##',
  },
  {
    ...ENGLISH_NAMES, locale: 'en-US', currency: 'USD', taxRates: ['0', '7.25'],
    supplierPatterns: '* Foodservice, Inc.|* Provision Co.|* Restaurant Supply LLC|* Valley Farms',
    customerPatterns: "* Diner|*'s Grill|Blue * LLC|* Street Tacos",
    streetPatterns: '#### Commerce Blvd|### W Harbor Ave',
    cityPatterns: 'Dayton, OH 454##|Tacoma, WA 984##|Mobile, AL 366##',
    phonePattern: '(###) 555-01##', taxIdPattern: '##-#######',
  },
  {
    language: 'es', locale: 'es-ES', currency: 'EUR', taxRates: ['10', '4', '21'],
    surnames: 'Albarrán|Benavides|Cifuentes|Escudero|Montalbán|Olmedo|Quintana|Zúñiga',
    supplierPatterns: 'Distribuciones * S.L.|* e Hijos, S.A.|Almacenes *|Despensa * S.L.U.',
    customerPatterns: 'Taberna *|Casa *|Restaurante * S.L.|El Rincón de *',
    streetPatterns: 'C/ Olivar, ##|Pol. Ind. La Vega, nave ##|Avda. del Puerto ##',
    cityPatterns: '460## Valencia|500## Zaragoza|290## Málaga',
    phonePattern: 'Tel. 9## ### ###', taxIdPattern: 'B########',
  },
  {
    language: 'fr', locale: 'fr-FR', currency: 'EUR', taxRates: ['5.5', '20'],
    surnames: 'Aubertin|Beaulieu|Charvet|Delorme|Fontanel|Lacombe|Mérignac|Vasseur',
    supplierPatterns: 'Maison *|* Distribution SAS|SARL * Frères|Les Halles *',
    customerPatterns: 'Chez *|Brasserie *|Le Petit *|SAS * Restauration',
    streetPatterns: '## rue des Tanneurs|# avenue de la Gare|ZA des Prés, lot ##',
    cityPatterns: '6900# Lyon|4400# Nantes|2100# Dijon',
    phonePattern: 'Tél. 01 99 00 ## ##', taxIdPattern: 'FR## #########',
  },
  {
    ...GERMAN_NAMES, locale: 'de-DE', currency: 'EUR', taxRates: ['7', '19'],
    supplierPatterns: '* Großhandel GmbH|Feinkost *|* Frischdienst GmbH & Co. KG|Hof * e.K.',
    cityPatterns: '341## Kassel|281## Bremen|930## Regensburg',
    phonePattern: 'Telefon 0### #####', taxIdPattern: 'DE#########',
  },
  {
    ...GERMAN_NAMES, locale: 'de-CH', currency: 'CHF', taxRates: ['2.6', '8.1'],
    supplierPatterns: '* Comestibles AG|* & Partner GmbH',
    cityPatterns: '600# Luzern|301# Bern',
    phonePattern: 'Tel. 0## ### ## ##', taxIdPattern: 'CHE-###.###.###',
  },
  {
    language: 'it', locale: 'it-IT', currency: 'EUR', taxRates: ['10', '4', '22'],
    surnames: 'Baldassi|Cortellini|Fiorentù|Lanzetti|Marangoni|Pellizzari|Tosatto|Venturin',
    supplierPatterns: '* Alimentari S.r.l.|F.lli * S.n.c.|Dispensa *|* Forniture S.p.A.',
    customerPatterns: 'Trattoria *|Da *|Osteria * S.r.l.|Locanda *',
    streetPatterns: 'Via dei Mulini, ##|Corso Europa ###',
    cityPatterns: '431## Parma (PR)|351## Padova (PD)',
    phonePattern: 'Tel. 0### ######', taxIdPattern: '0##########',
  },
  {
    language: 'pt', locale: 'pt-PT', currency: 'EUR', taxRates: ['6', '13', '23'],
    surnames: 'Alvarenga|Brandão|Carvalhal|Figueiró|Loureiro|Nogueira|Sampaio|Valadares',
    supplierPatterns: '* & Filhos, Lda.|Armazéns *, S.A.|* Alimentar Unipessoal Lda|Quinta *',
    customerPatterns: 'Tasca do *|Restaurante *, Lda.|Cantinho *',
    streetPatterns: 'Rua das Oliveiras, ##|Av. da Ribeira ###',
    cityPatterns: '4700-### Braga|3000-### Coimbra',
    phonePattern: 'Tel. 2## ### ###', taxIdPattern: '5########',
  },
  {
    language: 'nl', locale: 'nl-NL', currency: 'EUR', taxRates: ['9', '21'],
    surnames: 'Brinkhof|Dijkstra|Hoogeveen|Kuiperij|Meulendijk|Terpstra|Verhagen|Zandstra',
    supplierPatterns: '* Versgroothandel B.V.|* & Zonen|Versmarkt * V.O.F.|* Horecaservice',
    customerPatterns: 'Eetcafé *|Bij *|Restaurant * B.V.',
    streetPatterns: 'Havenweg ##|Molenstraat ###',
    cityPatterns: '80## AB Zwolle|48## KD Breda',
    phonePattern: 'Tel. 0##-#######', taxIdPattern: 'NL#########B01',
  },
];
