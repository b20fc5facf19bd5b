import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  ExpiredTimetableNotice,
  IconTile,
  ListCard,
  ListRow,
  Section,
  StationMap,
} from '../../components';
import type { OpenStation } from '../../domain';
import { useOpenPlanner } from '../../hooks/useOpenPlanner';
import { ConnectionSection } from './ConnectionSection';
import { DepartureSection } from './DepartureSection';
import { FirstAndLastTrainSection } from './FirstAndLastTrainSection';
import { PlaceSection } from './PlaceSection';

export function OpenStationContent({ station }: { station: OpenStation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPlanner = useOpenPlanner();
  const stationId = station.id;

  function handleOpenMap() {
    navigation.navigate('Tabs', { screen: 'Map', params: { stationId } }, { pop: true });
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="tonal"
          label={t('station.setOrigin')}
          onPress={() => openPlanner({ originId: stationId })}
        />
        <Button
          label={t('station.setDestination')}
          onPress={() => openPlanner({ destinationId: stationId })}
        />
      </ButtonRow>
      <ExpiredTimetableNotice />
      <DepartureSection stationId={stationId} />
      <FirstAndLastTrainSection stationId={stationId} />
      <ConnectionSection station={station} />
      <Section
        title={t('station.surroundings')}
        action={{ label: t('station.openMap'), onPress: handleOpenMap }}>
        <Card>
          <StationMap stationId={stationId} />
        </Card>
      </Section>
      <PlaceSection stationId={stationId} kind="area" />
      <PlaceSection stationId={stationId} kind="landmark" />
      <PlaceSection stationId={stationId} kind="busStop" />
      <Section title={t('station.more')}>
        <ListCard>
          <ListRow
            leading={<IconTile icon="elevator-passenger-outline" tone="neutral" />}
            title={t('station.facilities')}
            titleVariant="body"
          />
          <ListRow
            leading={<IconTile icon="phone-outline" tone="neutral" />}
            title={t('station.contacts')}
            titleVariant="body"
          />
        </ListCard>
      </Section>
    </>
  );
}
