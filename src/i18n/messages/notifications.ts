import { defineMessages } from '../defineMessages';

export const notificationsMessages = defineMessages({
  en: {
    channels: { alert: 'Arrival alerts', ongoing: 'Trip in progress' },
    title: { arrival: 'Your stop is coming up', transfer: 'Change trains soon' },
    estimatedTitle: { arrival: 'Your stop should be near', transfer: 'Your change should be near' },
    alight: 'Get off at {{station}}, the stop after {{previousStation}}.',
    transfer: 'Then take the {{line}}.',
    walk: 'Then walk to {{station}}.',
    walkAndTransfer: 'Then walk to {{station}} for the {{line}}.',
    estimate: 'This is a timetable estimate, so check where you are.',
    ongoing: {
      title: 'Alert on for {{station}}',
      nextStation: 'Next station: {{station}}',
      board: 'Board at {{station}}',
      cancel: 'Cancel',
    },
    test: {
      title: 'This is how your alert sounds',
      body: 'If you heard nothing, turn up the volume and switch off silent mode.',
    },
  },
  te: {
    channels: { alert: 'స్టేషన్ అలర్ట్‌లు', ongoing: 'ప్రస్తుత ప్రయాణం' },
    title: { arrival: 'మీరు దిగాల్సిన స్టేషన్ వస్తోంది', transfer: 'త్వరలో రైలు మారాలి' },
    estimatedTitle: {
      arrival: 'మీరు దిగాల్సిన స్టేషన్ దగ్గరలో ఉండవచ్చు',
      transfer: 'రైలు మారాల్సిన స్టేషన్ దగ్గరలో ఉండవచ్చు',
    },
    alight: '{{station}} స్టేషన్‌లో దిగండి. అది {{previousStation}} తర్వాతి స్టేషన్.',
    transfer: 'తర్వాత {{line}} రైలు ఎక్కండి.',
    walk: 'తర్వాత {{station}} వరకు నడవండి.',
    walkAndTransfer: 'తర్వాత {{station}} వరకు నడిచి {{line}} రైలు ఎక్కండి.',
    estimate: 'ఇది టైమ్‌టేబుల్ అంచనా. మీరు ఎక్కడ ఉన్నారో చూసుకోండి.',
    ongoing: {
      title: '{{station}} కోసం అలర్ట్ ఆన్‌లో ఉంది',
      nextStation: 'తర్వాతి స్టేషన్: {{station}}',
      board: '{{station}} స్టేషన్‌లో రైలు ఎక్కండి',
      cancel: 'రద్దు చేయండి',
    },
    test: {
      title: 'మీ అలర్ట్ ఇలా మోగుతుంది',
      body: 'వినిపించకపోతే వాల్యూమ్ పెంచి, సైలెంట్ మోడ్ ఆఫ్ చేయండి.',
    },
  },
  ur: {
    channels: { alert: 'اسٹیشن الرٹ', ongoing: 'جاری سفر' },
    title: { arrival: 'آپ کا اسٹیشن آنے والا ہے', transfer: 'جلد ہی ٹرین بدلنی ہے' },
    estimatedTitle: {
      arrival: 'آپ کا اسٹیشن قریب ہونا چاہیے',
      transfer: 'ٹرین بدلنے کا اسٹیشن قریب ہونا چاہیے',
    },
    alight: 'آپ کو {{station}} پر اترنا ہے، جو {{previousStation}} کے بعد کا اسٹیشن ہے۔',
    transfer: 'پھر {{line}} کی ٹرین لیں۔',
    walk: 'پھر {{station}} تک پیدل جائیں۔',
    walkAndTransfer: 'پھر {{station}} تک پیدل جا کر {{line}} کی ٹرین لیں۔',
    estimate: 'یہ ٹائم ٹیبل کا اندازہ ہے، اس لیے دیکھ لیں کہ آپ کہاں ہیں۔',
    ongoing: {
      title: 'الرٹ {{station}} کے لیے آن ہے',
      nextStation: 'اگلا اسٹیشن: {{station}}',
      board: 'ٹرین میں {{station}} سے سوار ہوں',
      cancel: 'منسوخ کریں',
    },
    test: {
      title: 'آپ کا الرٹ ایسے بجے گا',
      body: 'اگر کچھ سنائی نہیں دیا تو آواز بڑھائیں اور سائلنٹ موڈ بند کریں۔',
    },
  },
});
