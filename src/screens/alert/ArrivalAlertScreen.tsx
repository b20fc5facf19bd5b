import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Screen,
  ScreenFooter,
  Section,
  SegmentedControl,
  Text,
  Toast,
} from '../../components';
import { getTimeRefusal, type PlannedJourney } from '../../domain';
import { useTimedValue } from '../../hooks/useTimedValue';
import { getJourneyParams } from '../../navigation/getJourneyParams';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { JourneyResolver } from '../tracking/JourneyResolver';
import { AlertRouteCard } from './AlertRouteCard';
import { AlertSetupSheet } from './AlertSetupSheet';
import { RequirementCard } from './RequirementCard';
import { TimeRefusalCallout } from './TimeRefusalCallout';
import { useAlertSetup } from './useAlertSetup';

const LEADS = [1, 2] as const;

export function ArrivalAlertScreen({ route }: ScreenProps<'ArrivalAlert'>) {
  const { t } = useTranslation();
  return (
    <JourneyResolver title={t('ride.alert.title')} params={route.params} component={AlertSetup} />
  );
}

function AlertSetup({ journey }: { journey: PlannedJourney }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setup = useAlertSetup(journey);
  const { dialog, progress } = setup;
  const isToast = dialog === 'settingsFailed' || dialog === 'soundFailed';
  const timeRefusal = useTimedValue(now => getTimeRefusal(progress, now));

  function handleUseNextTrain() {
    const { originId, destinationId } = getJourneyParams(journey);
    navigation.dispatch(StackActions.replace('ArrivalAlert', { originId, destinationId }));
  }

  const mainButton =
    timeRefusal?.reason === 'journeyEnded' ? (
      <Button label={t('ride.refusal.journeyEnded.action')} onPress={handleUseNextTrain} />
    ) : (
      <Button
        label={t(setup.isUpdate ? 'ride.alert.update' : 'ride.alert.start')}
        icon="bell-ring"
        isDisabled={timeRefusal !== null || setup.isStarting}
        onPress={() => setup.startAlert()}
      />
    );

  return (
    <Screen
      title={t('ride.alert.title')}
      subtitle={t('ride.alert.subtitle')}
      footer={<ScreenFooter>{mainButton}</ScreenFooter>}
      toast={
        isToast && (
          <Toast message={t(`ride.alert.${dialog}`)} onTimeout={() => setup.setDialog(null)} />
        )
      }
      sheet={dialog && !isToast && <AlertSetupSheet name={dialog} setup={setup} />}>
      {timeRefusal && <TimeRefusalCallout refusal={timeRefusal} />}
      <AlertRouteCard
        progress={progress}
        leadStations={setup.leadStations}
        namedStationId={setup.namedStationId}
        onChooseNextStation={() => setup.setDialog('nextStation')}
      />
      <Section title={t('ride.alert.lead')}>
        <SegmentedControl
          label={t('ride.alert.lead')}
          options={LEADS.map(count => ({
            value: count,
            label: t('ride.alert.leadOption', { count }),
          }))}
          value={setup.leadStations}
          onChange={setup.setLeadStations}
        />
      </Section>
      <Section title={t('ride.alert.needs')}>
        <RequirementCard onFix={setup.fixRequirement} onSoundRefusal={setup.setDialog} />
        <Text variant="caption" color="textSecondary" style={styles.limits}>
          {t('ride.alert.limits')}
        </Text>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  limits: { paddingHorizontal: spacing.xs },
});
