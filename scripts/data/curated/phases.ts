import type { CuratedPhase, CuratedPhaseRoute } from './types';

export const PHASES_AS_OF = '2026-02-24';

const PHASE_1_ROUTES: CuratedPhaseRoute[] = [
  {
    id: 'I',
    status: 'open',
    lineId: 'RED',
    fromName: 'Miyapur',
    toName: 'L. B. Nagar',
    openings: [
      { fromStationId: 'MYP', toStationId: 'AME', openedOn: '2017-11-29' },
      { fromStationId: 'AME', toStationId: 'LBN', openedOn: '2018-09-24' },
    ],
  },
  {
    id: 'III',
    status: 'open',
    lineId: 'BLUE',
    fromName: 'Nagole',
    toName: 'Raidurg',
    openings: [
      { fromStationId: 'NAG', toStationId: 'AME', openedOn: '2017-11-29' },
      { fromStationId: 'AME', toStationId: 'HTC', openedOn: '2019-03-20' },
      { fromStationId: 'HTC', toStationId: 'RDG', openedOn: '2019-11-29' },
    ],
  },
  {
    id: 'II',
    status: 'open',
    lineId: 'GREEN',
    fromName: 'MGBS',
    toName: 'JBS',
    openings: [{ fromStationId: 'MGB', toStationId: 'JBS', openedOn: '2020-02-07' }],
  },
];

/** IDs are the official corridor numbers. A field is absent where nothing is published. */
// prettier-ignore
const PHASE_2_ROUTES: CuratedPhaseRoute[] = [
  {
    id: 'VI', status: 'construction', fromName: 'MGBS', toName: 'Chandrayangutta', lengthKm: 7.5,
    stationIds: ['SALARJUNG_MUSEUM', 'CHARMINAR', 'SHALIBANDA', 'FALAKNUMA', 'CHANDRAYANGUTTA'],
    viaAreas: [
      'Darulshifa', 'Purani Haveli', 'Etebar Chowk', 'Alijakotla', 'Mir Momin Daira', 'Haribowli',
      'Shalibanda', 'Shamsheergunj', 'Aliabad',
    ],
  },
  {
    id: 'IV', status: 'planned', fromName: 'Nagole', toName: 'Airport', lengthKm: 36.8,
    stationCount: 24,
    stationIds: [
      'NAGOLE_AIRPORT', 'NAGOLE_X_ROAD', 'ALKAPURI', 'KAMINENI', 'LB_NAGAR_AIRPORT', 'BAIRAMALGUDA',
      'MAITRI_NAGAR', 'KARMANGHAT', 'CHAMPAPET_ROAD', 'OWAISI_HOSPITAL', 'DRDO', 'BALAPUR_ROAD',
      'CHANDRAYANGUTTA', 'BANDLAGUDA_ROAD', 'MAILARDEVPALLY', 'KATEDAN', 'ARAMGHAR',
      'NEW_HIGH_COURT', 'GAGANPAHAD', 'SATAMRAI', 'SIDDANTHI', 'SHAMSHABAD', 'CARGO', 'RGIA',
    ],
  },
  {
    id: 'V', status: 'planned', fromName: 'Raidurg', toName: 'Kokapet', lengthKm: 11.6,
    viaAreas: [
      'Biodiversity Junction', 'Khajaguda Road', 'Nanakramguda Junction', 'Wipro Circle',
      'Financial District',
    ],
  },
  {
    id: 'VII', status: 'planned', fromName: 'Miyapur', toName: 'Patancheru', lengthKm: 13.4,
    stationCount: 10,
    stationIds: [
      'MIYAPUR_X_ROAD', 'ALLWYN_X_ROAD', 'MADINAGUDA', 'CHANDA_NAGAR', 'BHEL', 'JYOTI_NAGAR',
      'BEERAMGUDA', 'RC_PURAM', 'ICRISAT', 'PATANCHERU',
    ],
  },
  {
    id: 'VIII', status: 'planned', fromName: 'L. B. Nagar', toName: 'Hayathnagar', lengthKm: 7.1,
    stationCount: 6,
    stationIds: [
      'CHINTALKUNTA', 'VANASTHALIPURAM', 'AUTONAGAR', 'LECTURERS_COLONY', 'RTC_COLONY',
      'HAYATHNAGAR',
    ],
  },
  {
    id: 'IX', status: 'planned', fromName: 'Airport', toName: 'Future City', lengthKm: 39.6,
    viaAreas: ['Pedda Golconda', 'Tukkuguda', 'Raviryala', 'Kongarakalan', 'Mir Khan Peta'],
  },
  {
    id: 'X', status: 'planned', fromName: 'JBS', toName: 'Medchal', lengthKm: 24.5,
    stationCount: 18,
    viaAreas: [
      'Tadband', 'Bowenpally', 'Suchitra Circle', 'Kompally', 'Gundlapochampally', 'Kandlakoya',
    ],
  },
  {
    id: 'XI', status: 'planned', fromName: 'JBS', toName: 'Shamirpet', lengthKm: 22,
    stationCount: 14,
    viaAreas: [
      'Vikrampuri', 'Karkhana', 'Tirumalagiri', 'Lothukunta', 'Alwal', 'Bollaram', 'Hakimpet',
      'Tumkunta',
    ],
  },
];

const PHASE_3_TERMINI: [fromName: string, toName: string | null][] = [
  ['Isnapur', 'Miyapur'],
  ['Miyapur', 'Lakdi-ka-pul'],
  ['L. B. Nagar', 'Pedda Amberpet'],
  ['Uppal', 'Bibinagar'],
  ['Tarnaka', 'ECIL X Roads'],
  ['Shamshabad', 'Shadnagar'],
  ['Airport', 'Kandukur'],
  ['JBS', 'Tumkunta'],
  ['Patny', 'Kandlakoya'],
  ['Outer Ring Road', null],
];

export const PHASES: CuratedPhase[] = [
  { number: 1, isSanctioned: true, publishedKm: 69.2, routes: PHASE_1_ROUTES },
  { number: 2, isSanctioned: true, publishedKm: 162.5, routes: PHASE_2_ROUTES },
  {
    number: 3,
    isSanctioned: false,
    announcedOn: '2023-07-31',
    publishedKm: 278,
    routes: PHASE_3_TERMINI.map(([fromName, toName], index) => ({
      id: `proposal-${index + 1}`,
      status: 'planned',
      fromName,
      toName,
    })),
  },
];
