import type { NamesAndAliases } from './types';

export const EXTRA_AREA_IDS = [
  'n2460862103', // Secunderabad
  'n2935028738', // Ashok Nagar
  'n2949103096', // Balapur
  'n5605051925', // Beeramguda
  'n2935028746', // Domalguda
  'n4711652890', // Film Nagar
  'n2923247799', // Hafeezpet
  'n2446523837', // Karkhana
  'n2926974776', // Madhura Nagar
  'n2929545330', // Mettuguda
  'n2929526874', // Moti Nagar
  'n2923222393', // Nallagandla
  'n13369264755', // Nanakramguda
  'n2930536687', // Padma Rao Nagar
  'n4616438948', // Patny
  'n2935018018', // Puppalguda
  'n2948309797', // Santosh Nagar
  'n1611089126', // Shamirpet
  'n245640121', // Shamshabad
  'n2930530926', // Srinagar Colony
  'n2948168578', // Sultan Bazar
];

export const EXCLUDED_AREA_NAMES = [
  'B.S.Makhta',
  'Nagarjuna Homes',
  'Phase 3',
  'Studiorigin - Interior Designer in Hyderabad',
  'Vasantha Nagar',
];

// prettier-ignore
export const AREA_NAMES: Record<string, NamesAndAliases> = {
  // Spelled as the station of the same name
  'Bharath Nagar': ['Bharat Nagar', 'భరత్ నగర్', 'भारत नगर', 'بھرت نگر'],
  'Dilsukh Nagar': ['Dilsukhnagar', 'దిల్‌సుఖ్‌నగర్', 'दिलसुखनगर', 'دلسکھ نگر'],
  'LB Nagar': ['L. B. Nagar', 'ఎల్.బి. నగర్', 'एल.बी. नगर', 'ایل بی نگر'],
  Moosarambagh: ['Musarambagh', 'మూసారాంబాగ్', 'मूसारामबाग', 'موسیٰ رام باغ'],
  Narayanguda: ['Narayanaguda', 'నారాయణగూడ', 'नारायणगुड़ा', 'نارائن گوڑہ'],
  'SR Nagar': ['S. R. Nagar', 'ఎస్.ఆర్. నగర్', 'एस.आर. नगर', 'ایس آر نگر'],
  Yousufguda: ['Yusufguda', 'యూసుఫ్‌గూడ', 'यूसुफ़गुड़ा', 'یوسف گوڑہ'],

  // Well-known areas whose names in the map data are missing or misspelled
  Abids: ['Abids', 'అబిడ్స్', 'एबिड्स', 'عابڈس'],
  Alwal: ['Alwal', 'అల్వాల్', 'अलवाल', 'الوال'],
  Attapur: ['Attapur', 'అత్తాపూర్', 'अत्तापुर', 'عطاپور'],
  Bachupally: ['Bachupally', 'బాచుపల్లి', 'बाचुपल्ली', 'باچو پلی'],
  Bahadurpura: ['Bahadurpura', 'బహదూర్‌పురా', 'बहादुरपुरा', 'بہادر پورہ'],
  'Banjara Hills': ['Banjara Hills', 'బంజారా హిల్స్', 'बंजारा हिल्स', 'بنجارہ ہلز'],
  Barkatpura: ['Barkatpura', 'బర్కత్‌పురా', 'बरकतपुरा', 'برکت پورہ'],
  'Basheer Bagh': ['Basheer Bagh', 'బషీర్ బాగ్', 'बशीर बाग़', 'بشیر باغ'],
  'Begum Bazaar': ['Begum Bazaar', 'బేగంబజార్', 'बेगम बाज़ार', 'بیگم بازار'],
  Boiguda: ['Boiguda', 'బోయిగూడ', 'बोईगुड़ा', 'بھوئی گوڑہ', 'Bhoiguda'],
  Borabanda: ['Borabanda', 'బోరబండ', 'बोराबंडा', 'بورا بنڈہ'],
  Chaderghat: ['Chaderghat', 'చాదర్‌ఘాట్', 'चादरघाट', 'چادر گھاٹ'],
  Chandanagar: ['Chandanagar', 'చందానగర్', 'चंदा नगर', 'چندا نگر'],
  Chandrayangutta: ['Chandrayangutta', 'చాంద్రాయణగుట్ట', 'चंद्रायनगुट्टा', 'چندرائن گٹہ'],
  Chilkalguda: ['Chilkalguda', 'చిలకలగూడ', 'चिलकलगुड़ा', 'چلکل گوڑہ'],
  Dabeerpura: ['Dabeerpura', 'దబీర్‌పురా', 'दबीरपुरा', 'دبیر پورہ'],
  'Financial District': ['Financial District', 'ఫైనాన్షియల్ డిస్ట్రిక్ట్', 'फ़ाइनेंशियल डिस्ट्रिक्ट', 'فینانشیل ڈسٹرکٹ'],
  Gachibowli: ['Gachibowli', 'గచ్చిబౌలి', 'गच्चीबावली', 'گچی باؤلی'],
  Gaddiannaram: ['Gaddiannaram', 'గడ్డిఅన్నారం', 'गड्डीअन्नारम', 'گڈی انارم'],
  Golconda: ['Golconda', 'గోల్కొండ', 'गोलकोंडा', 'گولکنڈہ'],
  Hayathnagar: ['Hayathnagar', 'హయత్‌నగర్', 'हयातनगर', 'حیات نگر'],
  'Himayat Nagar': ['Himayat Nagar', 'హిమాయత్ నగర్', 'हिमायत नगर', 'حمایت نگر'],
  Idpl: ['IDPL Colony', 'ఐడీపీఎల్ కాలనీ', 'आईडीपीएल कॉलोनी', 'آئی ڈی پی ایل کالونی'],
  'Jeedimetla Village': ['Jeedimetla', 'జీడిమెట్ల', 'जीडिमेटला', 'جیڈی میٹلہ'],
  Kacheguda: ['Kacheguda', 'కాచిగూడ', 'काचीगुड़ा', 'کاچی گوڑہ', 'Kachiguda'],
  Kondapur: ['Kondapur', 'కొండాపూర్', 'कोंडापुर', 'کونڈاپور'],
  Kothaguda: ['Kothaguda', 'కొత్తగూడ', 'कोत्तागुड़ा', 'کوتہ گوڑہ'],
  Koti: ['Koti', 'కోఠి', 'कोठी', 'کوٹھی'],
  Madinaguda: ['Madinaguda', 'మదీనాగూడ', 'मदीनागुड़ा', 'مدینہ گوڑہ'],
  Manikonda: ['Manikonda', 'మణికొండ', 'मणिकोंडा', 'منی کونڈہ'],
  Marredpally: ['Marredpally', 'మారేడ్‌పల్లి', 'मारेडपल्ली', 'ماریڈ پلی'],
  'Masab Tank': ['Masab Tank', 'మాసబ్ ట్యాంక్', 'मासाब टैंक', 'مانصاحب ٹینک'],
  Mehdipatnam: ['Mehdipatnam', 'మెహదీపట్నం', 'मेहदीपटनम', 'مہدی پٹنم'],
  Nacharam: ['Nacharam', 'నాచారం', 'नाचारम', 'ناچارم'],
  Nallakunta: ['Nallakunta', 'నల్లకుంట', 'नल्लाकुंटा', 'نلہ کنٹہ'],
  'Padma Rao Nagar': ['Padma Rao Nagar', 'పద్మారావు నగర్', 'पद्माराव नगर', 'پدما راؤ نگر'],
  Patancheru: ['Patancheru', 'పటాన్‌చెరు', 'पटानचेरु', 'پٹن چیرو'],
  'Rajendra Nagar': ['Rajendra Nagar', 'రాజేంద్రనగర్', 'राजेंद्र नगर', 'راجندر نگر'],
  Saifabad: ['Saifabad', 'సైఫాబాద్', 'सैफ़ाबाद', 'سیف آباد'],
  'Sanath Nagar': ['Sanath Nagar', 'సనత్ నగర్', 'सनत नगर', 'صنعت نگر'],
  Shaikpet: ['Shaikpet', 'షేక్‌పేట', 'शेखपेट', 'شیخ پیٹ'],
  Somajiguda: ['Somajiguda', 'సోమాజిగూడ', 'सोमाजीगुड़ा', 'سوماجی گوڑہ'],
  Tirumalagiri: ['Tirumalagiri', 'తిరుమలగిరి', 'तिरुमलगिरि', 'ترملگیری', 'Trimulgherry'],
  Tolichowki: ['Tolichowki', 'టోలిచౌకి', 'टोलीचौकी', 'ٹولی چوکی'],
  Vanasthalipuram: ['Vanasthalipuram', 'వనస్థలిపురం', 'वनस्थलीपुरम', 'ونستھلی پورم'],
  'Vengal Rao Nagar': ['Vengal Rao Nagar', 'వెంగళరావు నగర్', 'वेंगल राव नगर', 'وینگل راؤ نگر'],
  Yakutpura: ['Yakutpura', 'యాకుత్‌పురా', 'याक़ूतपुरा', 'یاقوت پورہ'],
};
