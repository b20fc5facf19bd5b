import { defineMessages } from '../defineMessages';

export const aboutMessages = defineMessages({
  en: {
    title: 'About metro',
    advantages: 'Advantages',
    disadvantages: 'Disadvantages',
    points: {
      traffic: {
        title: 'Above the traffic',
        body: 'The track is elevated, so a trip takes about as long at rush hour as at noon.',
      },
      frequency: {
        title: 'Frequent trains',
        body: 'At busy times the Red and Blue Lines run every few minutes.',
      },
      comfort: {
        title: 'Cool and dry',
        body: 'Air-conditioned coaches keep out the heat, the dust and the rain.',
      },
      cost: {
        title: 'A fixed fare',
        body: 'The price depends on distance alone. There is no surge and no bargaining.',
      },
      air: {
        title: 'Cleaner air',
        body: 'Electric trains carry hundreds of people with no exhaust on the street.',
      },
      coverage: {
        title: 'It doesn’t go everywhere',
        body: 'The airport, Gachibowli and most of the Old City have no station yet.',
      },
      lastMile: {
        title: 'The last stretch',
        body: 'You may need a bus, an auto or a walk at either end, which adds time and cost.',
      },
      crowds: {
        title: 'Rush-hour crowds',
        body: 'Expect to stand at office hours, and allow time for the security check.',
      },
      night: {
        title: 'No trains at night',
        body: 'Service stops around midnight. Check the last train before a late trip.',
      },
    },
  },
  te: {
    title: 'మెట్రో గురించి',
    advantages: 'లాభాలు',
    disadvantages: 'ఇబ్బందులు',
    points: {
      traffic: {
        title: 'ట్రాఫిక్ బెడద లేదు',
        body: 'ట్రాక్ ఎత్తులో ఉంటుంది కాబట్టి రద్దీ వేళల్లోనూ దాదాపు అదే సమయం పడుతుంది.',
      },
      frequency: { title: 'తరచుగా రైళ్లు', body: 'రద్దీ వేళల్లో రెడ్, బ్లూ లైన్లలో కొన్ని నిమిషాలకో రైలు వస్తుంది.' },
      comfort: { title: 'చల్లని ప్రయాణం', body: 'ఏసీ కోచ్‌లలో ఎండ, దుమ్ము, వాన బాధ ఉండదు.' },
      cost: { title: 'స్థిరమైన ఛార్జీ', body: 'ధర దూరాన్ని బట్టే ఉంటుంది. సర్జ్ లేదు, బేరం లేదు.' },
      air: { title: 'స్వచ్ఛమైన గాలి', body: 'విద్యుత్ రైళ్లు రోడ్డుపై పొగ లేకుండా వందల మందిని తీసుకెళ్తాయి.' },
      coverage: { title: 'అన్ని చోట్లకూ వెళ్లదు', body: 'విమానాశ్రయం, గచ్చిబౌలి, పాతబస్తీలో చాలా భాగానికి ఇంకా స్టేషన్ లేదు.' },
      lastMile: {
        title: 'స్టేషన్ నుండి గమ్యానికి',
        body: 'రెండు వైపులా బస్సు, ఆటో లేదా నడక అవసరం కావచ్చు. సమయం, ఖర్చు పెరుగుతాయి.',
      },
      crowds: { title: 'రద్దీ వేళల్లో జనం', body: 'ఆఫీస్ వేళల్లో నిలబడాల్సి రావచ్చు. సెక్యూరిటీ చెక్‌కూ సమయం పడుతుంది.' },
      night: {
        title: 'రాత్రి రైళ్లు ఉండవు',
        body: 'అర్ధరాత్రికల్లా సర్వీస్ ఆగిపోతుంది. ఆలస్యంగా వెళ్తుంటే చివరి రైలు చూసుకోండి.',
      },
    },
  },
  ur: {
    title: 'میٹرو کے بارے میں',
    advantages: 'فائدے',
    disadvantages: 'مشکلیں',
    points: {
      traffic: {
        title: 'ٹریفک سے اوپر',
        body: 'پٹری اونچائی پر ہے، اس لیے رش میں بھی تقریباً اتنا ہی وقت لگتا ہے۔',
      },
      frequency: {
        title: 'بار بار ٹرینیں',
        body: 'رش کے وقت ریڈ اور بلیو لائن پر ہر چند منٹ میں ٹرین آتی ہے۔',
      },
      comfort: { title: 'ٹھنڈا سفر', body: 'اے سی ڈبوں میں گرمی، دھول اور بارش سے بچاؤ رہتا ہے۔' },
      cost: { title: 'مقررہ کرایہ', body: 'کرایہ صرف فاصلے پر ہے۔ نہ اچانک اضافہ، نہ بھاؤ تاؤ۔' },
      air: {
        title: 'صاف ہوا',
        body: 'بجلی کی ٹرینیں سڑک پر دھواں چھوڑے بغیر سینکڑوں لوگوں کو لے جاتی ہیں۔',
      },
      coverage: {
        title: 'ہر جگہ نہیں جاتی',
        body: 'ایئرپورٹ، گچی باؤلی اور پرانے شہر کے بڑے حصے میں ابھی اسٹیشن نہیں ہے۔',
      },
      lastMile: {
        title: 'اسٹیشن سے آگے',
        body: 'دونوں طرف بس، آٹو یا پیدل چلنا پڑ سکتا ہے، جس سے وقت اور خرچ بڑھتا ہے۔',
      },
      crowds: {
        title: 'رش کے وقت بھیڑ',
        body: 'دفتری اوقات میں کھڑے رہنا پڑ سکتا ہے۔ سیکیورٹی چیک کا وقت بھی رکھیں۔',
      },
      night: {
        title: 'رات کو ٹرین نہیں',
        body: 'آدھی رات کے قریب سروس بند ہو جاتی ہے۔ دیر ہو تو آخری ٹرین دیکھ لیں۔',
      },
    },
  },
});
