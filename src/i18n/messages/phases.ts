import { defineMessages } from '../defineMessages';

export const phasesMessages = defineMessages({
  en: {
    title: 'Phases',
    description: 'What is built and what is planned',
    showAll: 'See all phases',
    asOf: 'As of {{date}}',
    openUnit: 'km open',
    remaining: '{{distance}} more in {{phase}}',
    lengthByStatus: {
      construction: '{{distance}} under construction',
      planned: '{{distance}} planned',
    },
    quotedLength:
      'Measured from first station to last. The operator quotes {{distance}} for {{phase}}.',
    constructionNote: '“Under construction” includes preparatory works.',
    proposed: 'Proposed',
    proposal: {
      title: 'A proposal, not sanctioned',
      announced: 'About {{distance}}, announced in {{date}}. Routes may change or never be built.',
      undated: 'About {{distance}}. Routes may change or never be built.',
    },
    opened: 'Opened {{date}}',
    via: 'Passes through',
    noStations: 'Station names haven’t been published.',
  },
  te: {
    title: 'దశలు',
    description: 'పూర్తయినవి, రాబోయేవి',
    showAll: 'అన్ని దశలు చూడండి',
    asOf: '{{date}} నాటి సమాచారం',
    openUnit: 'కి.మీ అందుబాటులో',
    remaining: '{{phase}}లో మరో {{distance}}',
    lengthByStatus: {
      construction: '{{distance}} నిర్మాణంలో',
      planned: '{{distance}} ప్రణాళికలో',
    },
    quotedLength: 'మొదటి స్టేషన్ నుండి చివరి స్టేషన్ వరకు కొలత. మెట్రో సంస్థ ప్రకారం {{phase}} పొడవు {{distance}}.',
    constructionNote: 'సన్నాహక పనులు కూడా “నిర్మాణంలో ఉంది” కిందకే వస్తాయి.',
    proposed: 'ప్రతిపాదన',
    proposal: {
      title: 'ఇది ప్రతిపాదన మాత్రమే, మంజూరు కాలేదు',
      announced: 'సుమారు {{distance}}, {{date}}లో ప్రకటించారు. మార్గాలు మారవచ్చు లేదా నిర్మాణం కాకపోవచ్చు.',
      undated: 'సుమారు {{distance}}. మార్గాలు మారవచ్చు లేదా నిర్మాణం కాకపోవచ్చు.',
    },
    opened: 'ప్రారంభం: {{date}}',
    via: 'ఈ ప్రాంతాల మీదుగా',
    noStations: 'స్టేషన్ల పేర్లు ఇంకా ప్రకటించలేదు.',
  },
  ur: {
    title: 'مراحل',
    description: 'کیا بن چکا ہے اور کیا بننے والا ہے',
    showAll: 'تمام مراحل دیکھیں',
    asOf: '{{date}} تک کی معلومات',
    openUnit: 'کلومیٹر چالو',
    remaining: '{{phase}} میں مزید {{distance}}',
    lengthByStatus: {
      construction: '{{distance}} زیرِ تعمیر',
      planned: '{{distance}} مجوزہ',
    },
    quotedLength:
      'پیمائش پہلے اسٹیشن سے آخری اسٹیشن تک ہے۔ میٹرو ادارے کے مطابق {{phase}} کی لمبائی {{distance}} ہے۔',
    constructionNote: '”زیرِ تعمیر“ میں ابتدائی تیاری کے کام بھی شامل ہیں۔',
    proposed: 'صرف تجویز',
    proposal: {
      title: 'صرف تجویز ہے، منظوری نہیں ملی',
      announced:
        'تقریباً {{distance}}، اعلان {{date}} میں ہوا۔ راستے بدل سکتے ہیں، یا شاید کبھی نہ بنیں۔',
      undated: 'تقریباً {{distance}}۔ راستے بدل سکتے ہیں، یا شاید کبھی نہ بنیں۔',
    },
    opened: 'افتتاح: {{date}}',
    via: 'ان علاقوں سے ہو کر',
    noStations: 'اسٹیشنوں کے نام ابھی شائع نہیں ہوئے۔',
  },
});
