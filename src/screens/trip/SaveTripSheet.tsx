import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { getStation, type PlannedTripSummary, type StationPair } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { TripLabelSheet } from '../saved/TripLabelSheet';

interface SaveTripSheetProps {
  request: StationPair;
  summary: PlannedTripSummary;
  onSaved: () => void;
  onClose: () => void;
}

export function SaveTripSheet({
  request: { originId, destinationId },
  summary,
  onSaved,
  onClose,
}: SaveTripSheetProps) {
  const { t } = useTranslation();
  const { savedTrips } = useStores();
  const network = useNetwork();
  const { getStationName } = useNames();

  function getNames(stationId: string) {
    const { nameEn, nameTe, nameHi } = getStation(network, stationId);
    return { nameEn, nameTe, nameHi };
  }

  async function saveTrip(label: string | undefined) {
    const outcome = await savedTrips.saveTrip({
      originId,
      destinationId,
      label,
      lastFare: summary.fareInr,
      lastMinutes: summary.selected.travelMinutes,
      originNames: getNames(originId),
      destinationNames: getNames(destinationId),
    });
    if (outcome === 'saved') {
      onSaved();
    }
    return outcome;
  }

  return (
    <TripLabelSheet
      title={t('saved.saveTrip')}
      tripName={t('common.fromTo', {
        from: getStationName(originId),
        to: getStationName(destinationId),
      })}
      submitLabel={t('saved.saveTrip')}
      onSubmit={saveTrip}
      onClose={onClose}
    />
  );
}
