/** Matches one whole word of `alternatives`, in any case and punctuation. */
function createWordPattern(alternatives: string): RegExp {
  const words = alternatives.trim().split(/\s+/).join('|');
  return new RegExp(`^[("“]?(?:${words})[.,:;!?)"”]*$`, 'i');
}

/** Announces a code and adds nothing to its label. */
export const CODE_WORD = createWordPattern(`
  code pin pincode passcode combo combination kod koden kode koodi código
  codigo codice clave senha κωδικός код קוד 暗証番号 密码 密碼 비밀번호
`);

/** Ends in a code word, as `digicode` and `portkod` do. */
const COMPOUND_CODE_WORD = createWordPattern(
  '.{2,20}(?:code|kod|koden?|koodi|密码|密碼|暗証番号)',
);

/** Names what a code opens. */
const LABEL_WORD = createWordPattern(`
  doors? gates? lock locker lockbox padlock keysafe k/?s keybox callbox keypad
  key box safe alarm garage entrance entry access lobby intercom buzzer
  elevator lift shed mailbox mailroom pool parking basement cellar laundry
  barrier bike front back side rear main inner outer upstairs downstairs port
  porten .{0,12}dörr gård grind larm förråd tvättstuga .{0,12}lås dør
  nyckel.{0,6} nøkkel.{0,6} ovi porte portail grille entrée? cour interphone
  alarme cadenas .{0,12}tür tor hoftor eingang schlüssel.{0,8} spind
  .{0,12}schloss immeuble puerta portal portón garaje alarma candado taquilla
  porta portão portone cancello .{0,8}deur poort sleutel.{0,8} домофон дверь
  ворота שער דלת 玄関 オートロック 门禁 현관
`);

/** A label that can also be the name of a place, as in `Bike lock 0042`. */
const STANDALONE_LABEL_WORD = createWordPattern(`
  garage shed bike locker padlock safe mailbox pool parking basement cellar
  laundry förråd tvättstuga .{0,12}lås cadenas spind .{0,12}schloss garaje
  candado taquilla
`);

/** Can start a label, but is no label by itself. */
export const LABEL_MODIFIER = createWordPattern(
  'street garden building yard communal rue',
);

/** Can end a place's name even in lowercase. */
export const PLACE_WORD = createWordPattern(`
  house home flat apartment office work studio gym shop school cabin cottage
  building room storage garden yard street road lane court park place club hall
  hut store centre center church clinic depot warehouse farm lodge
`);

/** Usually precedes its own number, as in `room 1204`. */
export const UNIT_WORD = createWordPattern('flat apartment unit room floor');

/** Links a label to the name after it, as in `gate code for Mum`. */
export const PREPOSITION = createWordPattern(
  'for at to of chez de del du pour hos till til för für bei para',
);

export const ARTICLE = createWordPattern('the my our le la el der die das');

export const COPULA = createWordPattern('is est ist är er es é è');

/** Occurs in a sentence and not in a name. */
export const SENTENCE_WORD = createWordPattern(`
  (?:i|you|we|it)(?:['’].{1,2})? your is are has have can use enter type said
  says hi hey hello dear welcome thanks please remember buy pay here this that
  est ist är hej bonjour
`);

/** Marks a heading as the title of a list and not the name of a place. */
export const TITLE_WORD = createWordPattern(`
  .{0,12}(?:codes|koder|koodit) códigos codici pins combos combinations numbers
  notes list misc other stuff important friends family clients customers
`);

/** Suggests a number of another kind, or a code that needs explanation. */
export const UNCERTAINTY_WORD = createWordPattern(`
  wi-?fi wlan ssid network router password pass pw pwd passwort lösenord passe
  contraseña booking reservation confirmation ref reference order invoice
  ticket tracking flight account member.{0,4} policy serial id card iban sort
  plate promo discount coupon voucher verification otp error zip zipcode
  postcode postkod eircode barcode geocode postal plz postnummer tel tél phone
  mobile cell call ext extension check-?in check-?out rent price cost total
  deposit budget balance born birthday not maybe or then press puis expired
  changed wrong broken anymore longer salary score steps weight mileage meter
  year .{0,12}(?:number|nummer) numéro número
`);

/** Suggests that a code is not the current one. */
export const REVISION_WORD = createWordPattern(
  'old new was previous former gammal gamla ny ancien nouveau alter neuer',
);

/** Shortens `keysafe number` to `keysafe`, unlike `door number`. */
export function removeNumberWord(text: string): string {
  return text.replace(
    /\b(key ?safe|padlock|pin|code) (?:number|no)\b\.?/gi,
    '$1',
  );
}

export function containsWord(text: string, ...patterns: RegExp[]): boolean {
  return text
    .split(' ')
    .some(word => patterns.some(pattern => pattern.test(word)));
}

export function containsCodeWord(text: string): boolean {
  return containsWord(text, CODE_WORD, COMPOUND_CODE_WORD);
}

export function isStandaloneLabel(label: string): boolean {
  return STANDALONE_LABEL_WORD.test(label.split(' ')[0]);
}

export function containsLabelWord(text: string): boolean {
  return containsWord(text, LABEL_WORD, CODE_WORD, COMPOUND_CODE_WORD);
}
