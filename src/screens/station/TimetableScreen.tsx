import { useTranslation } from 'react-i18next';
import { Screen, UnplannedTripScreen } from '../../components';
import { getDirectionBoards, getServiceDayStart } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { useTimedValue } from '../../hooks/useTimedValue';
import type { ScreenProps } from '../../navigation/types';
import { Timetable } from './timetable/Timetable';

export function TimetableScreen({ route }: ScreenProps<'Timetable'>) {
  const { t } = useTranslation();
  const network = useNetwork();
  const { getStationName } = useNames();
  const todayStart = useTimedValue(getServiceDayStart);
  const { stationId } = route.params;
  const boards = getDirectionBoards(network, stationId, todayStart, 1);

  if (boards.length === 0) {
    const status = network.stationsById.has(stationId) ? 'stationNotOpen' : 'unknownStation';
    return <UnplannedTripScreen reason={{ status, stationId }} />;
  }
  return (
    <Screen
      title={t('station.timetable.title')}
      subtitle={getStationName(stationId)}
      isScrollable={false}>
      <Timetable key={stationId} stationId={stationId} boards={boards} todayStart={todayStart} />
    </Screen>
  );
}
