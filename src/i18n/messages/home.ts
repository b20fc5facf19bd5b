import { defineMessages } from '../defineMessages';

export const homeMessages = defineMessages({
  en: {
    network: 'Hyderabad Metro',
    weekdayTime: '{{weekday}} {{time}}',
    nearestStation: 'Nearest station',
    nextTrains: 'Next trains',
    chooseStation: 'Choose a station',
    showOnMap: 'Show {{station}} on the map',
    nearbyStations: 'Nearby stations',
    stationDetails: 'Station details',
  },
  te: {
    network: 'హైదరాబాద్ మెట్రో',
    weekdayTime: '{{weekday}} {{time}}',
    nearestStation: 'సమీప స్టేషన్',
    nextTrains: 'తదుపరి రైళ్లు',
    chooseStation: 'స్టేషన్ ఎంచుకోండి',
    showOnMap: 'మ్యాప్‌లో {{station}} చూపించు',
    nearbyStations: 'దగ్గరి స్టేషన్లు',
    stationDetails: 'స్టేషన్ వివరాలు',
  },
  ur: {
    network: 'حیدرآباد میٹرو',
    weekdayTime: '{{weekday}} {{time}}',
    nearestStation: 'قریب ترین اسٹیشن',
    nextTrains: 'اگلی ٹرینیں',
    chooseStation: 'اسٹیشن چنیں',
    showOnMap: 'نقشے پر {{station}} دکھائیں',
    nearbyStations: 'قریبی اسٹیشن',
    stationDetails: 'اسٹیشن کی تفصیل',
  },
});
