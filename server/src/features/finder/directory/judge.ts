import type { ListingKind } from '@grief/shared/contract/finder';
import { cleanText } from '@grief/shared/text';
import {
  findPhoneNumbersInText,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js';
import type { Gazetteer } from '../../../core/places/gazetteer';
import type { Listing } from '../../../ports/finder';
import type { Entry } from './entry';

export const NO_POSITION = 'with no usable position';

const CATEGORY = /funer|cremat|mortu|undertak|burial|^$/;
const TRADE =
  /funer|funeb|fune?bre|[ck]remat|undertak|bestatt|uitvaart|pogrzeb|tanatori|burial|final care|ритуал|похорон/;
const PETS =
  /\b(pets?|paws?|k-?9|equine|veterinar\w*|mascotas?|animaux|animal\w*)\b|\b(haus|klein)?tier(bestatt|krem|fried)|pferdekrem|\b(huis)?dieren|zwierz|животн|тварин|ヘ\u309aット|動物|宠物|寵物|반려/;
const MORGUE =
  /\b(morgues?|morque|coroner\w*|medical examiner\w*|forens\w*|patholog\w*|obitorio|prosektorium|kostnica|iml|semefo)\b|medic\w*.legal|rechtsmedizin|camera mortuaria|chambre mortuaire|(^|[^а-я])морг($|[^а-я])|патологоанат|суд.*эксперт/;
const CLOSED = /\b(closed|disused)\b|^former /;
const INSTITUTION = /\b(hospital|hopital|ospedale|infirmary|medical|public|city of|county|district|police)\b/;
/** Where a "mortuary" is an ordinary funeral home. */
const MORTUARY_COUNTRIES = ['US', 'PR', 'GU', 'CA', 'PH'];
const SOMETHING_ELSE =
  /\b(correctional|jail|prison|detention|sheriff\w*|police|embassy|consulate|botschaft|chamber of commerce|hospital|hopital|school|restaurant|hotel|cemete?ry|graveyard|monuments?|memorials|headstones?|stonemasons?|caskets?|coffins?|vaults?)\b|^(кладбище|памятники|пам.ятники)$/;

function tidy(text: string, most: number): string {
  return cleanText(text.replace(/\s+/g, ' ').trim().slice(0, most));
}

function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** The first number in the field that could really be dialled. */
function readPhone(field: string, country: string | undefined): PhoneNumber | undefined {
  if (!field) return undefined;
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  // A spreadsheet drops the plus from a number that it takes for a sum.
  const readings = field
    .split(/[;,]| \/ | or /)
    .flatMap((part) => [part, ...(/^\d{11,}$/.test(part) ? [`+${part}`] : [])]);
  for (const reading of readings) {
    const number = parsePhoneNumberFromString(reading, defaultCountry);
    if (number?.isValid()) return number;
  }
  return findPhoneNumbersInText(field, defaultCountry)[0]?.number;
}

function kindsOf(name: string, category: string): ListingKind[] {
  const cremates = /[ck]remat/.test(`${category} ${name}`);
  const arranges = /funer|mortu|undertak/.test(`${category} ${name}`) || !cremates;
  return [...(arranges ? (['funeralHome'] as const) : []), ...(cremates ? (['crematorium'] as const) : [])];
}

function isMorgue(name: string, country: string | undefined): boolean {
  if (TRADE.test(name)) return false;
  if (!name.includes('mortuary')) return MORGUE.test(name);
  return MORGUE.test(name) || INSTITUTION.test(name) || !MORTUARY_COUNTRIES.includes(country ?? '');
}

/** A name that says nothing of funerals is still believed, unless something else speaks against it. */
function isJunk(name: string, { confidence }: Entry): boolean {
  if (TRADE.test(name) || name.includes('mortuary')) return false;
  return confidence < 0.7 || SOMETHING_ELSE.test(name) || /^\w+ (street|road|avenue)$|^\P{L}+$/u.test(name);
}

/** An entry as a listing, or why a grieving person should not be sent there. */
export function judge(entry: Entry, gazetteer: Gazetteer): Listing | string {
  const { lat, lon } = entry;
  const name = tidy(entry.name, 200);
  const [plainName, category] = [fold(name), fold(entry.category).replaceAll('_', ' ')];
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180) || (lat === 0 && lon === 0)) return NO_POSITION;
  if (!CATEGORY.test(category)) return 'in another category';
  if (!name) return 'with no name';
  if (CLOSED.test(plainName)) return 'marked as closed';
  if (PETS.test(`${plainName} ${category}`)) return 'for pets';

  const town = gazetteer.near(entry, 3, 1)[0] ?? gazetteer.near(entry, 15, 1)[0];
  const country = (town ?? gazetteer.near(entry, 200, 1)[0])?.country;
  if (isMorgue(plainName, country) || MORGUE.test(category)) return 'morgues and coroners';
  const phone = readPhone(entry.phone, country);
  const isMisplaced = entry.confidence < 0.8 && phone !== undefined && phone.country !== country;
  if (isMisplaced || isJunk(plainName, entry)) return 'unlikely to be funeral services';

  const address = tidy(entry.address, 300) || (town ? `In or near ${town.name}` : '');
  return { name, kinds: kindsOf(plainName, category), address, phone: phone?.number ?? null, lat, lon };
}
