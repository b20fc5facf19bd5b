import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ExpiredTimetableNotice,
  IconButton,
  Screen,
  ScreenFooter,
  Toast,
} from '../../components';
import {
  getRideLegs,
  type JourneySelection,
  type PlannedTripSummary,
  type TripSummaryRequest,
} from '../../domain';
import { getJourneyParams } from '../../navigation/getJourneyParams';
import { JourneyCard } from './JourneyCard';
import { JourneyChips } from './JourneyChips';
import { SaveTripSheet } from './SaveTripSheet';
import { TripDetailSheet } from './TripDetailSheet';
import { TripNotices } from './TripNotices';
import { TripOverviewCard } from './TripOverviewCard';
import { useShareTrip } from './useShareTrip';
import { useTripHeader } from './useTripHeader';

interface PlannedTripViewProps {
  request: TripSummaryRequest;
  summary: PlannedTripSummary;
  onSelect: (selection: JourneySelection) => void;
  onShowNext: () => void;
}

export function PlannedTripView({ request, summary, onSelect, onShowNext }: PlannedTripViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'details' | 'save' | null>(null);
  const [toastMessage, setToastMessage] = useState<string | null>(null);
  const header = useTripHeader(request, summary);
  const shareTrip = useShareTrip(summary);

  const { journey } = summary.selected;
  const hasRide = getRideLegs(journey).length > 0;
  const closeSheet = () => setOpenSheet(null);

  /** Picks the journey too, so that Back returns to the train that the rider took. */
  function openJourney(screenName: 'ArrivalAlert' | 'LiveTracking') {
    onSelect(journey);
    navigation.navigate(screenName, getJourneyParams(journey));
  }

  function handleShare() {
    shareTrip().catch(() => setToastMessage(t('trip.shareFailed')));
  }

  const sheets = {
    details: <TripDetailSheet summary={summary} onClose={closeSheet} />,
    save: (
      <SaveTripSheet
        request={request}
        summary={summary}
        onSaved={() => setToastMessage(t('saved.tripSaved'))}
        onClose={closeSheet}
      />
    ),
  };

  return (
    <Screen
      {...header}
      trailing={
        <IconButton icon="share-variant-outline" label={t('trip.share')} onPress={handleShare} />
      }
      toast={
        toastMessage && <Toast message={toastMessage} onTimeout={() => setToastMessage(null)} />
      }
      sheet={openSheet && sheets[openSheet]}
      footer={
        <ScreenFooter>
          <Button variant="outline" label={t('trip.save')} onPress={() => setOpenSheet('save')} />
          {hasRide && (
            <Button
              variant="tonal"
              label={t('trip.setAlert')}
              onPress={() => openJourney('ArrivalAlert')}
            />
          )}
          {hasRide && (
            <Button label={t('trip.track')} onPress={() => openJourney('LiveTracking')} />
          )}
        </ScreenFooter>
      }>
      <TripOverviewCard summary={summary} onShowDetails={() => setOpenSheet('details')} />
      <ExpiredTimetableNotice />
      {hasRide && (
        <TripNotices
          timing={request.timing}
          summary={summary}
          onSelect={onSelect}
          onShowNext={onShowNext}
        />
      )}
      {hasRide && <JourneyChips summary={summary} onSelect={onSelect} />}
      <JourneyCard summary={summary} onSelect={onSelect} />
    </Screen>
  );
}
