import { useTranslation } from 'react-i18next';
import { AdSlot, LineBadgeGroup, Screen, UnplannedTripScreen } from '../../components';
import { getStationLines, isOpenStation, type Station } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { joinCaption } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useTheme } from '../../theme';
import { OpenStationContent } from './OpenStationContent';
import { UnopenedStationContent } from './UnopenedStationContent';

function getOtherNames({ nameEn, nameTe, nameHi, nameUr }: Station, displayedName: string) {
  return [nameEn, nameTe, nameHi, nameUr].filter(name => name !== displayedName);
}

export function StationScreen({ route }: ScreenProps<'Station'>) {
  const { t } = useTranslation();
  const network = useNetwork();
  const { isLargeText } = useTheme();
  const { stationId } = route.params;
  const name = useNames().getStationName(stationId);
  const station = network.stationsById.get(stationId);

  if (!station) {
    return <UnplannedTripScreen reason={{ status: 'unknownStation', stationId }} />;
  }
  return (
    <Screen
      key={stationId}
      title={name}
      subtitle={joinCaption(t, getOtherNames(station, name))}
      trailing={!isLargeText && <LineBadgeGroup lines={getStationLines(network, stationId)} />}
      ad={<AdSlot />}>
      {isOpenStation(station) ? (
        <OpenStationContent station={station} />
      ) : (
        <UnopenedStationContent station={station} />
      )}
    </Screen>
  );
}
