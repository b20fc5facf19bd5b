import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components';
import type { JourneySelection, PlannedTripSummary } from '../../domain';
import { formatTime } from '../../i18n';

interface JourneyChipsProps {
  summary: PlannedTripSummary;
  onSelect: (selection: JourneySelection) => void;
}

export function JourneyChips({ summary: { journeys, selected }, onSelect }: JourneyChipsProps) {
  const { t } = useTranslation();
  const isSelected = ({ departAt }: JourneySelection) => departAt === selected.journey.departAt;
  // A selected journey that has left is no longer among the next ones.
  const shownJourneys = journeys.some(isSelected) ? journeys : [selected.journey, ...journeys];

  return (
    <ChipRow>
      {shownJourneys.map(journey => {
        const departure = formatTime(journey.departAt);
        const arrival = formatTime(journey.arriveAt);
        return (
          <Chip
            key={journey.departAt}
            role="radio"
            label={t('common.fromTo', { from: departure, to: arrival })}
            accessibilityLabel={t('trip.journeyLabel', { departure, arrival })}
            isSelected={isSelected(journey)}
            onPress={() => onSelect(journey)}
          />
        );
      })}
    </ChipRow>
  );
}
