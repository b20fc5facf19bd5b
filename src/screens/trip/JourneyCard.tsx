import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, CardFooter, Divider } from '../../components';
import { getRideLegs, type JourneySelection, type PlannedTripSummary } from '../../domain';
import { formatTime } from '../../i18n';
import { spacing } from '../../theme';
import { RideLegRows } from './RideLegRows';
import { TransferCallout, WalkLegRows } from './TransferRows';

interface JourneyCardProps {
  summary: PlannedTripSummary;
  onSelect: (selection: JourneySelection) => void;
}

/** The selected journey, leg by leg. */
export function JourneyCard({
  summary: { selected, departedJourney },
  onSelect,
}: JourneyCardProps) {
  const { t } = useTranslation();
  const { legs, departAt } = selected.journey;
  const departedAction =
    departedJourney && departedJourney.departAt !== departAt
      ? {
          label: t('trip.onDepartedTrain', {
            time: formatTime(getRideLegs(departedJourney)[0].departAt),
          }),
          onPress: () => onSelect(departedJourney),
        }
      : undefined;

  return (
    <Card>
      <View style={styles.timeline}>
        {legs.map((leg, index) => (
          <View key={leg.originId}>
            {leg.kind === 'walk' ? (
              <WalkLegRows leg={leg} isFirst={index === 0} isLast={index === legs.length - 1} />
            ) : (
              <>
                {leg.transferMin > 0 && (
                  <TransferCallout leg={leg} isAfterWalk={legs[index - 1].kind === 'walk'} />
                )}
                <RideLegRows leg={leg} />
              </>
            )}
          </View>
        ))}
      </View>
      {getRideLegs(selected.journey).length > 0 && (
        <>
          <Divider />
          <CardFooter caption={t('common.board.scheduled')} action={departedAction} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
