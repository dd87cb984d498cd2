import { foldCaseAndAccents } from "@/utils/text";
import type { Absence } from "./listItem";

/** Reduces text to lower-case words without accents, the form that every pattern here expects. */
export function foldText(text: string): string {
  return foldCaseAndAccents(text)
    .replace(/['’]/g, "")
    .replace(/[^\p{L}\p{M}\d]+/gu, " ")
    .trim();
}

/** Builds a regular expression group from comma-separated alternatives. */
function joinAlternatives(alternatives: string): string {
  return `(?:${alternatives.trim().replace(/,\s+/g, "|")})`;
}

export function createExactPattern(alternatives: string): RegExp {
  return new RegExp(`^${joinAlternatives(alternatives)}$`);
}

function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Words that are never part of a name. */
const NON_NAME_WORDS = createWordSet(`
  pickleball pickle dupr open play playing players courts session sessions signup signups sign
  list roster lineup attendees participants members names club league ladder tournament social
  doubles singles mixed mixer clinic drop dropin rsvp gym centre center recreation indoor
  outdoor ymca venue location address parking entry fees cost maximum limit total spot spots
  slot slots spaces available empty vacant tbd tba tbc full level levels lvl rated skill rating
  balls paddles nets games reminder note notes update updated edited deleted omitted forwarded
  message sent exported generated tonight tonights today todays tomorrow yesterday morning
  afternoon evening weekly weekend week hello hey thanks thank thx cheers regards please pls
  sorry welcome everyone anyone someone everybody folks guys bring bringing brings add copy
  reply pay paid unpaid venmo zelle paypal owes confirmed cancelled canceled cancel waitlist
  waitlisted maybe tentative probably arriving arrives arrive leaving leaves running coming
  joining start starts starting need needs needed booked until from with for and this that there
  here have your our who whos what when where if its ill cant cannot wont dont not only yes okay
  lets beginner beginners intermediate advanced hola gracias jugadores lista pistas canchas
  bonjour merci joueurs inscrits liste hallo danke bitte spieler teilnehmer uhr obrigado
  jogadores pagado pago bezahlt`);

/** Common words that are also names, such as Will, An, Court and Day. Capitals tell them apart. */
const AMBIGUOUS_WORDS = createWordSet(`
  the a an to at in on of or is be by it we us you me my all no so can will has was see let out
  up off new late early cash free more left next last first time night day court park hall ball
  water game good great fun guest member host sub sick injured away back after before but too
  just are how im till fee max ok`);

const SURNAME_PARTICLES = createWordSet(`
  de del della der den di da das do dos du la las le los van von ter ten bin binti bint ibn al
  el y e`);

export const ABSENCE_PHRASES: Record<Absence, string> = {
  waitlist: joinAlternatives(`wait ?list(?:ed)?, waiting(?: list)?, wl, res, reserves?, stand ?by,
    alternates?, back ?ups?, overflow, subs, substitutes, (?:lista de |en )?espera, suplentes?,
    reservas?, liste dattente, warteliste, wachtlijst, lista dattesa, riserve, dự bị, резерв,
    лист ожидания, запасные, 候补, 候補, キャンセル待ち, 대기자?, قائمة الانتظار, רשימת המתנה`),
  withdrawn: joinAlternatives(`out, cancell?ed, cancell?ations?, withdrawn, withdrew, declined,
    dropped(?: out)?, drop ?outs, not (?:coming|playing|going|attending|available), unavailable,
    (?:cant|cannot|wont) (?:make it|come|play|go|attend), absent, apologies, regrets, refunded,
    no shows?, bajas?, abgesagt, annule`),
  undecided: joinAlternatives(`maybes?, tentative, unsure, not sure, undecided, unconfirmed,
    invited, unanswered, no (?:reply|response|answer)`),
};

export const ABSENCES = Object.keys(ABSENCE_PHRASES) as Absence[];

const WAITLIST_PATTERN = new RegExp(`(?:^| )${ABSENCE_PHRASES.waitlist}(?: |$)(?!for|on)`);
/** "Out by 9" describes a player who is coming. */
const WITHDRAWN_PATTERN = new RegExp(
  `(?:^| )${ABSENCE_PHRASES.withdrawn}(?: |$)(?!(?:by|at|after|early|until|till|before|last)\\b)`,
);

/** How a remark about a player begins, as opposed to the rest of a sentence about the event. */
const REMARK_PATTERN = new RegExp(
  `^${joinAlternatives(`(?:is |im )?(?:in|out)$, (?:has |not |un)?paid, owes, cash, venmo, zelle,
    confirmed, yes, maybe, tentative, probably, (?:will be |is |running |a bit )?late, arriv\\w+,
    leav\\w+, coming, bringing, until, till, from, new$, sub$, guest$, beginner$, intermediate$,
    advanced$, dupr \\d, (?:level|lvl|rated) \\d, skill \\d, cant, cannot, cancell?ed, waitlist(?:ed)?,
    not (?:coming|playing)`)}`,
);

export const WEEKDAYS =
  joinAlternatives(`(?:mon|tues|wednes|thurs|fri|satur|sun)days?, tues?, weds?,
  thurs?, fri, lunes, martes, miercoles, jueves, viernes, sabado, domingo, lundi, mardi, mercredi,
  jeudi, vendredi, samedi, dimanche, montag, dienstag, mittwoch, donnerstag, freitag, samstag,
  sonntag`);

const MONTHS = joinAlternatives(`jan(?:uary)?, feb(?:ruary)?, mar(?:ch)?, apr(?:il)?, may, june?,
  july?, aug(?:ust)?, sep(?:t|tember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`);

/** A month needs a day or a year beside it, so that "May" and "April 3.5" stay players. */
export const DATE_PATTERN = new RegExp(
  [
    `\\b${MONTHS}\\.? \\d{1,4}(?:st|nd|rd|th)?\\b(?![.,]\\d)`,
    `(?<![.,\\d])\\d{1,2}(?:st|nd|rd|th)? (?:of )?${MONTHS}\\b`,
    "\\b\\d{1,2}/\\d{1,2}\\b(?![.,]\\d)",
    "\\b\\d{1,4}([-.])\\d{1,2}\\1\\d{2,4}\\b",
    "\\d[月월]",
  ].join("|"),
  "i",
);

export const TIME_PATTERN =
  /\b(?:\d{1,2}(?:[:.]\d\d)? ?(?:-|–|to) ?)?\d{1,2}(?:(?:[:.]?\d\d)? ?[ap]\.?m\b\.?|:\d\d|h(?:\d\d)?\b)/i;

/** Scripts without spaces between words need their own test for titles and sentences. */
export const UNSPACED_PROSE_PATTERN =
  /。|接龙|接龍|报名|報名|名单|名單|匹克球|球场|ピックルボール|参加者|練習|피클볼|참석자|명단/;

/** `isCapitalized` says whether the writer used a capital at the start of the same entry. */
export function isNonNameWord(word: string, isCapitalized: boolean): boolean {
  const folded = foldText(word).replace(/ /g, "");
  if (NON_NAME_WORDS.has(folded) || /^(?:I['’]m|OUT|w\/)$/.test(word)) return true;
  return isCapitalized && folded.length > 1 && isLowerCase(word) && AMBIGUOUS_WORDS.has(folded);
}

export function isSurnameParticle(word: string): boolean {
  return SURNAME_PARTICLES.has(word);
}

export function isLowerCase(text: string): boolean {
  return /^\P{L}*\p{Ll}/u.test(text);
}

export function isRemark(text: string): boolean {
  return REMARK_PATTERN.test(foldText(text));
}

/** Finds a statement in a note that the player is not playing. A "maybe" is still listed. */
export function findAbsence(note: string): Absence | null {
  const folded = foldText(note);
  if (WAITLIST_PATTERN.test(folded) && !/\b(?:from|off|was) /.test(folded)) return "waitlist";
  return WITHDRAWN_PATTERN.test(folded) || folded === "no" ? "withdrawn" : null;
}
