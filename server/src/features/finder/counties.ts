import { nameKey } from '../../core/places/names';

/**
 * GeoNames has the councils of Britain and Ireland, and not the counties that people put in an address.
 * Each is given here by the ways in which it is written, with a main town that stands for it.
 */
const MAIN_TOWNS = {
  GB: {
    'Bedfordshire,Beds': 'Bedford',
    'Berkshire,Berks': 'Reading',
    'Buckinghamshire,Bucks': 'Aylesbury',
    'Cambridgeshire,Cambs': 'Cambridge',
    'Cheshire,Ches': 'Chester',
    Cornwall: 'Truro',
    Cumbria: 'Carlisle',
    'Derbyshire,Derbys': 'Derby',
    Devon: 'Exeter',
    Dorset: 'Dorchester',
    Durham: 'Durham',
    Essex: 'Chelmsford',
    'Gloucestershire,Glos': 'Gloucester',
    'Greater Manchester,Gtr Manchester': 'Manchester',
    'Hampshire,Hants': 'Winchester',
    Herefordshire: 'Hereford',
    'Hertfordshire,Herts': 'Hertford',
    'Isle of Wight,IOW': 'Cowes',
    Kent: 'Maidstone',
    'Lancashire,Lancs': 'Preston',
    'Leicestershire,Leics': 'Leicester',
    'Lincolnshire,Lincs': 'Lincoln',
    Merseyside: 'Liverpool',
    'Middlesex,Middx': 'Harrow',
    Norfolk: 'Norwich',
    'Northamptonshire,Northants': 'Northampton',
    Northumberland: 'Morpeth',
    'Nottinghamshire,Notts': 'Nottingham',
    'Oxfordshire,Oxon': 'Oxford',
    Rutland: 'Oakham',
    'Shropshire,Salop,Shrops': 'Shrewsbury',
    Somerset: 'Taunton',
    'Staffordshire,Staffs': 'Stafford',
    Suffolk: 'Ipswich',
    Surrey: 'Guildford',
    'Sussex,East Sussex,E Sussex': 'Brighton',
    'West Sussex,W Sussex': 'Chichester',
    'Tyne and Wear': 'Newcastle upon Tyne',
    'Warwickshire,Warks': 'Warwick',
    'West Midlands,W Midlands,W Mids': 'Birmingham',
    'Wiltshire,Wilts': 'Devizes',
    'Worcestershire,Worcs': 'Worcester',
    'Yorkshire,Yorks,North Yorkshire,N Yorkshire,North Yorks,N Yorks': 'York',
    'East Yorkshire,E Yorkshire,East Yorks,E Yorks': 'Beverley',
    'South Yorkshire,S Yorkshire,South Yorks,S Yorks': 'Sheffield',
    'West Yorkshire,W Yorkshire,West Yorks,W Yorks': 'Leeds',
    Clwyd: 'Mold',
    Dyfed: 'Carmarthen',
    'Glamorgan,Mid Glamorgan,South Glamorgan': 'Cardiff',
    'West Glamorgan': 'Swansea',
    Gwent: 'Newport',
    Powys: 'Llandrindod Wells',
    Ayrshire: 'Ayr',
    Lanarkshire: 'Hamilton',
    Antrim: 'Antrim',
    Armagh: 'Armagh',
    'Derry,Londonderry': 'Derry',
    'Co Down,County Down': 'Downpatrick',
    Fermanagh: 'Enniskillen',
    Tyrone: 'Omagh',
  },
  IE: {
    Carlow: 'Carlow',
    Cavan: 'Cavan',
    Clare: 'Ennis',
    Cork: 'Cork',
    Donegal: 'Letterkenny',
    Dublin: 'Dublin',
    Galway: 'Galway',
    Kerry: 'Tralee',
    Kildare: 'Naas',
    Kilkenny: 'Kilkenny',
    Laois: 'Portlaoise',
    Leitrim: 'Carrick-on-Shannon',
    Limerick: 'Limerick',
    Longford: 'Longford',
    Louth: 'Dundalk',
    Mayo: 'Castlebar',
    Meath: 'Navan',
    Monaghan: 'Monaghan',
    Offaly: 'Tullamore',
    Roscommon: 'Roscommon',
    Sligo: 'Sligo',
    Tipperary: 'Thurles',
    Waterford: 'Waterford',
    Westmeath: 'Mullingar',
    Wexford: 'Wexford',
    Wicklow: 'Wicklow',
  },
};

interface County {
  name: string;
  country: string;
  mainTown: string;
}

const COUNTIES = new Map<string, County>(
  Object.entries(MAIN_TOWNS).flatMap(([country, counties]) =>
    Object.entries(counties).flatMap(([written, mainTown]) => {
      const [name = '', ...others] = written.split(',');
      return [name, ...others].map((each) => [nameKey(each), { name, country, mainTown }] as const);
    }),
  ),
);

const COUNTRY =
  /[\s,]+(?:england|wales|scotland|(?:northern |republic of )?ireland|[eé]ire|uk|united kingdom)\b\.?/gi;
const CO = /\b(?:co|county)[\s.]+$/i;

export interface InCounty extends County {
  /** What was typed before the county. */
  rest: string;
  /** It was written with "Co" or "County", so it is not a town of that name. */
  certain: boolean;
}

/** The county that typed words end with, if any. */
export function splitCounty(typed: string): InCounty | undefined {
  const text = typed.replace(COUNTRY, '');
  for (const { index } of text.matchAll(/\p{L}+/gu)) {
    const county = COUNTIES.get(nameKey(text.slice(index)));
    const before = text.slice(0, index);
    if (county) return { ...county, rest: before.replace(CO, ''), certain: CO.test(before) };
  }
}
