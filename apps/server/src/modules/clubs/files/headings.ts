import { type RosterField, searchKey } from '@fieldday/core';

const wordsIn = (list: string): string[] => list.trim().split(/\s+/).map(searchKey);

/** Without their spaces, in English, German, French, Spanish, Italian, Portuguese, Dutch, Polish and the Nordic languages. */
const HEADINGS: Partial<Record<RosterField, string>> = {
  name: `name fullname displayname member player athlete child participant mitglied spieler kind vollständigername
    vorundnachname nom nomcomplet nometprénom nomprénom joueur nombre nombrecompleto nombreyapellidos jugador nome
    nomecompleto nomeecognome cognomeenome naam volledigenaam speler navn fulltnavn namn spiller spelare nimi imięinazwisko`,
  firstName:
    'firstname first givenname forename vorname prénom primeironome voornaam fornavn förnamn etunimi imię',
  lastName: `lastname last surname familyname nachname familienname zuname nomdefamille nomfamille apellido apellidos
    primerapellido segundoapellido cognome apelido sobrenome tussenvoegsel achternaam etternavn efternavn efternamn sukunimi nazwisko`,
  email: `email mail emailaddress emailaddresses emailadresse mailadresse courriel adressemail adresseemail correo
    correoelectrónico postaelettronica indirizzoemail correioeletrónico emailadres adresemail epost epostadresse epostadress sähköposti`,
  phone: `phone phonenumber phonenumbers phoneno telephone telephonenumber tel telno mobile mobilenumber mobileno mobilephone
    cell cellphone cellnumber homephone telefon telefonnummer telefonnr telnr handy handynummer mobil mobilnummer mobiltelefon
    portable numérotéléphone teléfono móvil celular cellulare telefone telemóvel telefoon telefoonnummer mobiel tlf
    puhelin puhelinnumero numertelefonu`,
  birthDate: `dateofbirth birthdate birthday dob born geburtsdatum geburtstag gebdatum geboren datedenaissance naissance néle néele
    fechadenacimiento fechanacimiento datadinascita datadenascimento geboortedatum fødselsdato födelsedatum syntymäaika dataurodzenia`,
  memberNumber: `membernumber memberno membernr memberid membershipnumber membershipno membershipid mitgliedsnummer mitgliedsnr
    mitgliedernummer mitglnr licence numérolicence nlicence numéroadhérent nadhérent noadhérent númerosocio nsocio nosocio
    tessera numerotessera lidnummer lidnr relatienummer medlemsnummer medlemsnr jäsennumero numerczłonkowski`,
  teams: `team teams teamname squad squads group groups groupname subgroup subgroups mannschaft mannschaften gruppe gruppen
    untergruppen équipe équipes groupe groupes equipo equipos grupo squadra gruppo equipa ploeg groep lag hold grupp grupper
    undergrupper joukkue ryhmä drużyna grupa`,
  isJunior: `junior isjunior minor jugend jugendlich minderjährig mineur menor minorenne jeugdlid mindreårig minderårig
    alaikäinen niepełnoletni`,
};

const FIELDS = new Map(
  Object.entries(HEADINGS).flatMap(([field, list]) =>
    wordsIn(list).map((word) => [word, field as RosterField]),
  ),
);

/** Words that add nothing: "Player's first name", "Date de naissance du joueur". */
const FILLERS = new Set(
  wordsIn(`of the in case de du d des der del di do da van en cas caso primary legal contact kontakt contacto contatto contato
    member members player players athlete childs child mitglied spieler joueur jugador`),
);

const EMERGENCY =
  /emergency|^(next|kin|nextofkin|ice)$|notfall|d?urgence|emergencia|emergenza|nood(geval)?|parorende|anhorig|^nod|hatayhteys\w*|alarmowy/g;
const GUARDIAN =
  /guardians?|parents?|mother|father|eltern(teil)?|erziehungsberechtigte[rn]?|mutter|vater|responsable|tuteur|tutore?|padre|madre|genitore|encarregado|educacao|ouders?|verzorger|foresatte?|foraelde?re?|vardnadshavare|malsman|huoltajan?|opiekuna?|rodzica?/g;
const CONTACT = /kontakt(person)?|contactpersoon|person/g;

type Whose = Partial<Record<RosterField, RosterField>>;
const named = (field: RosterField): Whose => ({ name: field, firstName: field, lastName: field });
const OF_EMERGENCY: Whose = { ...named('emergencyName'), phone: 'emergencyPhone' };
const OF_GUARDIAN: Whose = { ...named('guardianName'), email: 'guardianEmail', phone: 'guardianPhone' };

/** The field, and which part of it: a guardian's name may come in two columns. */
function meaningOf(heading: string): [field: RosterField, part: RosterField] | undefined {
  if (heading.length > 80 || heading.includes('@')) return undefined;
  // TeamSnap calls a player's family "Contact 1", "Contact 2".
  const key = searchKey(heading.replace('#', ' number')).replace(/^contact ?(?=\d)/, 'guardian ');
  const words = key.split(/[ \d]+/);
  const bare = words.filter((word) => !FILLERS.has(word));
  const own = FIELDS.get(words.join('')) ?? FIELDS.get(bare.join(''));
  if (own) return [own, own];
  // An entry has one guardian and one emergency contact.
  if (/[2-9]/.test(key)) return undefined;
  for (const [whose, fields] of [
    [EMERGENCY, OF_EMERGENCY],
    [GUARDIAN, OF_GUARDIAN],
  ] as const) {
    if (bare.every((word) => word.search(whose) < 0)) continue;
    const rest = bare.map((word) => word.replace(whose, '').replace(CONTACT, '')).join('');
    const part = /^(number|nummer|numero|no|nr)$/.test(rest) ? 'phone' : FIELDS.get(rest || 'name');
    const field = part && fields[part];
    if (field) return [field, part];
  }
  return undefined;
}

/** Any number of columns may hold these. */
const REPEATABLE: RosterField[] = ['teams', 'email', 'phone', 'lastName'];

export function guessFields(headings: string[]): RosterField[] {
  const taken = new Set<string>();
  const fields = headings.map((heading): RosterField => {
    const meaning = meaningOf(heading);
    if (!meaning || (taken.has(meaning.join()) && !REPEATABLE.includes(meaning[0]))) return 'skip';
    taken.add(meaning.join());
    return meaning[0];
  });
  // "Name" beside "Vorname" is the last name, and "Nombre" beside "Apellidos" the first.
  const [hasFirst, hasLast] = [fields.includes('firstName'), fields.includes('lastName')];
  const other = hasFirst ? 'lastName' : 'firstName';
  return hasFirst === hasLast ? fields : fields.map((field) => (field === 'name' ? other : field));
}

export const isName = (field: RosterField): boolean =>
  field === 'name' || field === 'firstName' || field === 'lastName';

const filled = (cells: string[]): number => cells.filter(Boolean).length;
const known = (cells: string[]): RosterField[] => guessFields(cells).filter((field) => field !== 'skip');

/** Ways to tell the row of headings from a title, surest first. The last two serve other languages. */
export const HEADING_TESTS: ((cells: string[]) => boolean)[] = [
  (cells) => known(cells).length > 1 && known(cells).some(isName),
  (cells) => known(cells).some(isName),
  (cells) => known(cells).length > 0 && filled(cells) > 2,
  (cells) => filled(cells) > 1,
  (cells) => filled(cells) > 0,
];
