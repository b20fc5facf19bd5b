import { useTranslation } from 'react-i18next';
import { Callout } from '../../components';
import { useNames } from '../../hooks/useNames';
import type { TrackingState } from '../../stores/tracking/createTrackingSession';
import { useTrackingValue, type SessionProps } from './useTrackingSession';
import { useTrainCaption } from './useTrainCaption';

function selectInstruction({ view: { instruction, journey, leg, phase } }: TrackingState) {
  const { lineId, terminusId, platform } = leg;
  return (
    instruction && {
      kind: instruction.kind,
      stationId: instruction.stationId,
      stopCount: 'stopCount' in instruction ? instruction.stopCount : 0,
      train: { lineId, terminusId, platform },
      isChanging: phase === 'changing',
      isAfterWalk: journey.legs[journey.legs.indexOf(leg) - 1]?.kind === 'walk',
    }
  );
}

/** What the rider does next: board, change, get off or walk. */
export function InstructionCallout({ session }: SessionProps) {
  const { t } = useTranslation();
  const { getLineName, getStationName } = useNames();
  const getTrainCaption = useTrainCaption();
  const instruction = useTrackingValue(session, selectInstruction);
  if (!instruction) {
    return null;
  }
  const { kind, stopCount: count, train, isChanging, isAfterWalk } = instruction;
  const station = getStationName(instruction.stationId);

  switch (kind) {
    case 'board': {
      const messageKey = isChanging ? 'changeTo' : 'board';
      return (
        <Callout
          tone={isChanging ? 'warning' : 'accent'}
          icon={isChanging ? 'transit-transfer' : 'subway-variant'}
          title={t(`ride.instruction.${isAfterWalk ? 'walkAndBoard' : messageKey}`, {
            station,
            line: getLineName(train.lineId),
          })}
          body={getTrainCaption(train)}
        />
      );
    }
    case 'transfer': {
      const title = t('ride.instruction.transfer', { station, count });
      return <Callout tone="warning" icon="transit-transfer" title={title} />;
    }
    case 'alight': {
      const title = t('ride.instruction.alight', { station, count });
      return <Callout tone={count === 1 ? 'warning' : 'accent'} icon="exit-run" title={title} />;
    }
    case 'walk':
      return <Callout tone="accent" icon="walk" title={t('ride.instruction.walk', { station })} />;
  }
}
