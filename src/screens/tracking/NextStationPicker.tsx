import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Sheet, Text } from '../../components';
import { getNameableStationIds } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { NextStationSheet, type LocationProblem } from './NextStationSheet';
import type { SessionProps } from './useTrackingSession';

/** A choice this many stops past the expected station may be the rider's destination instead. */
const MIN_STOP_COUNT_TO_CONFIRM = 2;

interface NextStationPickerProps extends SessionProps {
  locationProblem?: LocationProblem;
  onClose: () => void;
}

/** Moves the session to the station that the rider names. That is final, so a jump is confirmed. */
export function NextStationPicker({ session, locationProblem, onClose }: NextStationPickerProps) {
  const { t } = useTranslation();
  const { getStationName } = useNames();
  const [unconfirmedId, setUnconfirmedId] = useState<string | null>(null);
  const stationIds = getNameableStationIds(session.getState().progress);

  function applyStation(stationId: string) {
    session.nameNextStation(stationId);
    onClose();
  }

  function handleSelect(stationId: string) {
    const { nextStop, leg } = session.getState().view;
    const expectedIndex = stationIds.indexOf(nextStop?.stationId ?? leg.destinationId);
    if (stationIds.indexOf(stationId) - expectedIndex >= MIN_STOP_COUNT_TO_CONFIRM) {
      setUnconfirmedId(stationId);
    } else {
      applyStation(stationId);
    }
  }

  if (unconfirmedId === null) {
    return (
      <NextStationSheet
        stationIds={stationIds}
        locationProblem={locationProblem}
        onSelect={handleSelect}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('ride.nextStation.confirmTitle', { station: getStationName(unconfirmedId) })}
      onClose={onClose}>
      <Text color="textSecondary">{t('ride.nextStation.confirmBody')}</Text>
      <ButtonRow>
        <Button
          variant="tonal"
          label={t('ride.nextStation.chooseAgain')}
          onPress={() => setUnconfirmedId(null)}
        />
        <Button label={t('ride.nextStation.confirm')} onPress={() => applyStation(unconfirmedId)} />
      </ButtonRow>
    </Sheet>
  );
}
