import type { NamesAndAliases } from './types';

/** The published, tentative names of Phase 2 stations. The local names are transliterations. */
// prettier-ignore
export const PLANNED_STATION_NAMES: Record<string, NamesAndAliases> = {
  // MGBS to Chandrayangutta
  SALARJUNG_MUSEUM: ['Salarjung Museum', 'సాలార్‌జంగ్ మ్యూజియం', 'सालारजंग म्यूज़ियम', 'سالار جنگ میوزیم'],
  CHARMINAR: ['Charminar', 'చార్మినార్', 'चारमीनार', 'چارمینار'],
  SHALIBANDA: ['Shalibanda', 'శాలిబండ', 'शालीबंडा', 'شاہ علی بنڈہ', 'Shah Ali Banda'],
  FALAKNUMA: ['Falaknuma', 'ఫలక్‌నుమా', 'फ़लकनुमा', 'فلک نما'],
  CHANDRAYANGUTTA: ['Chandrayangutta', 'చాంద్రాయణగుట్ట', 'चंद्रायनगुट्टा', 'چندرائن گٹہ'],

  // Nagole to the airport
  NAGOLE_AIRPORT: ['Nagole (Airport)', 'నాగోల్ (ఎయిర్‌పోర్ట్)', 'नागोल (एयरपोर्ट)', 'ناگول (ایئرپورٹ)'],
  NAGOLE_X_ROAD: ['Nagole X Road', 'నాగోల్ ఎక్స్ రోడ్', 'नागोल एक्स रोड', 'ناگول ایکس روڈ'],
  ALKAPURI: ['Alkapuri Junction', 'అల్కాపురి జంక్షన్', 'अलकापुरी जंक्शन', 'الکاپوری جنکشن'],
  KAMINENI: ['Kamineni Hospital', 'కామినేని హాస్పిటల్', 'कामिनेनी अस्पताल', 'کامینینی ہاسپٹل'],
  LB_NAGAR_AIRPORT: ['L. B. Nagar (Airport)', 'ఎల్.బి. నగర్ (ఎయిర్‌పోర్ట్)', 'एल.बी. नगर (एयरपोर्ट)', 'ایل بی نگر (ایئرپورٹ)'],
  BAIRAMALGUDA: ['Bairamalguda', 'బైరామల్‌గూడ', 'बैरामलगुड़ा', 'بیرامل گوڑہ'],
  MAITRI_NAGAR: ['Maitri Nagar', 'మైత్రీ నగర్', 'मैत्री नगर', 'میتری نگر'],
  KARMANGHAT: ['Karmanghat', 'కర్మన్‌ఘాట్', 'कर्मनघाट', 'کرمن گھاٹ'],
  CHAMPAPET_ROAD: ['Champapet Road', 'చంపాపేట్ రోడ్', 'चंपापेट रोड', 'چمپا پیٹ روڈ'],
  OWAISI_HOSPITAL: ['Owaisi Hospital', 'ఒవైసీ హాస్పిటల్', 'ओवैसी अस्पताल', 'اویسی ہاسپٹل'],
  DRDO: ['DRDO Kanchanbagh', 'డీఆర్‌డీఓ కంచన్‌బాగ్', 'डीआरडीओ कंचनबाग', 'ڈی آر ڈی او کنچن باغ'],
  BALAPUR_ROAD: ['Balapur Road', 'బాలాపూర్ రోడ్', 'बालापुर रोड', 'بالاپور روڈ'],
  BANDLAGUDA_ROAD: ['Bandlaguda Road', 'బండ్లగూడ రోడ్', 'बंडलागुड़ा रोड', 'بنڈلہ گوڑہ روڈ'],
  MAILARDEVPALLY: ['Mailardevpally', 'మైలార్‌దేవ్‌పల్లి', 'मैलारदेवपल्ली', 'میلاردیو پلی'],
  KATEDAN: ['Katedan', 'కాటేదాన్', 'काटेदान', 'کاٹے دھن'],
  ARAMGHAR: ['Aramghar', 'ఆరాంఘర్', 'आरामघर', 'آرام گھر'],
  NEW_HIGH_COURT: ['New High Court', 'న్యూ హైకోర్టు', 'न्यू हाई कोर्ट', 'نیو ہائی کورٹ'],
  GAGANPAHAD: ['Gaganpahad', 'గగన్‌పహాడ్', 'गगनपहाड़', 'گگن پہاڑ'],
  SATAMRAI: ['Satamrai', 'సాతంరాయి', 'सातमराई', 'ساتم رائی'],
  SIDDANTHI: ['Siddanthi', 'సిద్ధాంతి', 'सिद्धांती', 'سدھانتی'],
  SHAMSHABAD: ['Shamshabad', 'శంషాబాద్', 'शमशाबाद', 'شمس آباد'],
  CARGO: ['Cargo', 'కార్గో', 'कार्गो', 'کارگو'],
  RGIA: ['RGIA', 'ఆర్‌జీఐఏ', 'आरजीआईए', 'آر جی آئی اے', 'Rajiv Gandhi International Airport'],

  // Miyapur to Patancheru
  MIYAPUR_X_ROAD: ['Miyapur X Road', 'మియాపూర్ ఎక్స్ రోడ్', 'मियापुर एक्स रोड', 'میاں پور ایکس روڈ'],
  ALLWYN_X_ROAD: ['Allwyn X Road', 'ఆల్విన్ ఎక్స్ రోడ్', 'ऑलविन एक्स रोड', 'آلوین ایکس روڈ'],
  MADINAGUDA: ['Madinaguda', 'మదీనాగూడ', 'मदीनागुड़ा', 'مدینہ گوڑہ'],
  CHANDA_NAGAR: ['Chanda Nagar', 'చందానగర్', 'चंदा नगर', 'چندا نگر'],
  BHEL: ['BHEL', 'బీహెచ్ఈఎల్', 'बीएचईएल', 'بی ایچ ای ایل'],
  JYOTI_NAGAR: ['Jyoti Nagar', 'జ్యోతి నగర్', 'ज्योति नगर', 'جیوتی نگر'],
  BEERAMGUDA: ['Beeramguda', 'బీరంగూడ', 'बीरमगुड़ा', 'بیرم گوڑہ'],
  RC_PURAM: ['RC Puram', 'ఆర్‌సీ పురం', 'आरसी पुरम', 'آر سی پورم', 'Ramachandrapuram'],
  ICRISAT: ['ICRISAT', 'ఇక్రిశాట్', 'इक्रीसैट', 'اکریساٹ'],
  PATANCHERU: ['Patancheru', 'పటాన్‌చెరు', 'पटानचेरु', 'پٹن چیرو'],

  // L. B. Nagar to Hayathnagar
  CHINTALKUNTA: ['Chintalkunta', 'చింతల్ కుంట', 'चिंतलकुंटा', 'چنتل کنٹہ'],
  VANASTHALIPURAM: ['Vanasthalipuram', 'వనస్థలిపురం', 'वनस्थलीपुरम', 'ونستھلی پورم'],
  AUTONAGAR: ['Autonagar', 'ఆటోనగర్', 'ऑटोनगर', 'آٹو نگر'],
  LECTURERS_COLONY: ['Lecturers Colony', 'లెక్చరర్స్ కాలనీ', 'लेक्चरर्स कॉलोनी', 'لیکچررس کالونی'],
  RTC_COLONY: ['RTC Colony', 'ఆర్టీసీ కాలనీ', 'आरटीसी कॉलोनी', 'آر ٹی سی کالونی'],
  HAYATHNAGAR: ['Hayathnagar', 'హయత్ నగర్', 'हयातनगर', 'حیات نگر'],
};
