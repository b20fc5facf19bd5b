import type { FareSlab, Interchange } from '../../../src/domain';
import type { CuratedLine, RailConnection } from './types';

/** In display order. The first four covered areas are the best known; the rest follow the line. */
export const LINES: CuratedLine[] = [
  {
    id: 'RED',
    code: 'R',
    nameEn: 'Red Line',
    nameTe: 'రెడ్ లైన్',
    nameUr: 'ریڈ لائن',
    colorHex: '#e31e24',
    phase: 1,
    coveredAreas: [
      'Kukatpally',
      'Ameerpet',
      'Nampally',
      'Dilsukhnagar',
      'Miyapur',
      'KPHB Colony',
      'Moosapet',
      'Bharat Nagar',
      'Erragadda',
      'Sanath Nagar',
      'S. R. Nagar',
      'Panjagutta',
      'Somajiguda',
      'Khairatabad',
      'Lakdi-ka-pul',
      'Basheer Bagh',
      'Abids',
      'Koti',
      'Chaderghat',
      'Malakpet',
      'Musarambagh',
      'Chaitanyapuri',
      'L. B. Nagar',
    ],
  },
  {
    id: 'BLUE',
    code: 'B',
    nameEn: 'Blue Line',
    nameTe: 'బ్లూ లైన్',
    nameUr: 'بلیو لائن',
    colorHex: '#007abb',
    phase: 1,
    coveredAreas: [
      'Uppal',
      'Secunderabad',
      'Jubilee Hills',
      'Madhapur',
      'Nagole',
      'Habsiguda',
      'Mettuguda',
      'Chilkalguda',
      'Marredpally',
      'Rasoolpura',
      'Begumpet',
      'Ameerpet',
      'Madhura Nagar',
      'Yusufguda',
      'HITEC City',
    ],
  },
  {
    // The feed's #009846 has too little contrast with the badge's white letter.
    id: 'GREEN',
    code: 'G',
    nameEn: 'Green Line',
    nameTe: 'గ్రీన్ లైన్',
    nameUr: 'گرین لائن',
    colorHex: '#00853d',
    phase: 1,
    coveredAreas: [
      'Koti',
      'Narayanaguda',
      'Musheerabad',
      'Secunderabad',
      'Sultan Bazar',
      'Kacheguda',
      'Barkatpura',
      'Chikkadpally',
      'Ashok Nagar',
      'Padma Rao Nagar',
      'Boiguda',
      'Marredpally',
    ],
  },
];

/** The minutes are estimates: the operator publishes none. A skywalk joins PRG and JBS. */
export const TRANSFERS: Interchange[] = [
  { stationId: 'AME', toStationId: 'AME', fromLineId: 'RED', toLineId: 'BLUE', transferMin: 3 },
  { stationId: 'MGB', toStationId: 'MGB', fromLineId: 'RED', toLineId: 'GREEN', transferMin: 3 },
  { stationId: 'PRG', toStationId: 'JBS', fromLineId: 'BLUE', toLineId: 'GREEN', transferMin: 5 },
];

/** The fares of 17 May 2025. The last slab has no upper limit. */
export const FARE_SLABS: FareSlab[] = [
  { maxKm: 2, fareInr: 12 },
  { maxKm: 4, fareInr: 18 },
  { maxKm: 6, fareInr: 30 },
  { maxKm: 9, fareInr: 40 },
  { maxKm: 12, fareInr: 50 },
  { maxKm: 15, fareInr: 55 },
  { maxKm: 18, fareInr: 60 },
  { maxKm: 21, fareInr: 66 },
  { maxKm: 24, fareInr: 70 },
  { maxKm: 1000, fareInr: 75 },
];

/** Recent releases have no rules for JBS. In older ones, each JBS fare equals the PRG fare. */
export const FALLBACK_FARE_ZONES: Record<string, string> = { JBS: 'PRG' };

/** Metro stations within 500 m of a suburban rail (MMTS) station. */
export const RAIL_CONNECTIONS: Record<string, RailConnection> = {
  BTN: { osmId: 'n1437209842', name: 'Bharat Nagar', hasMainLineTrains: false },
  KHA: { osmId: 'n289582025', name: 'Khairatabad', hasMainLineTrains: false },
  LKP: { osmId: 'n2712437769', name: 'Lakdi-ka-pul', hasMainLineTrains: false },
  NAM: { osmId: 'n289656763', name: 'Hyderabad (Nampally)', hasMainLineTrains: true },
  MKL: { osmId: 'n307015337', name: 'Malakpet', hasMainLineTrains: false },
  BEG: { osmId: 'n2461447890', name: 'Begumpet', hasMainLineTrains: true },
  SEC_E: { osmId: 'n10252989488', name: 'Secunderabad Junction', hasMainLineTrains: true },
  SCR: { osmId: 'n10252989488', name: 'Secunderabad Junction', hasMainLineTrains: true },
};
