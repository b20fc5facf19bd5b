import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, LocationPrompt } from '../../components';
import { useNearestStation } from '../../hooks/useNearestStation';

interface NearestOriginChipProps {
  originId: string | undefined;
  onSelect: (stationId: string) => void;
}

/** Fills the origin with the nearest station, at once or as soon as there is one. */
export function NearestOriginChip({ originId, onSelect }: NearestOriginChipProps) {
  const { t } = useTranslation();
  const nearest = useNearestStation();
  const nearestStationId = nearest.station?.id;
  // A request lapses when the origin changes, so a late fix cannot replace the rider's own choice.
  const [request, setRequest] = useState<{ originId: string | undefined } | null>(null);
  const isRequested = request !== null && request.originId === originId;

  useEffect(() => {
    if (isRequested && nearestStationId) {
      setRequest(null);
      onSelect(nearestStationId);
    }
  }, [isRequested, nearestStationId, onSelect]);

  return (
    <>
      <View style={styles.row}>
        <Chip
          icon="crosshairs-gps"
          label={t('planner.useNearest')}
          isSelected
          onPress={() => setRequest({ originId })}
        />
      </View>
      {isRequested && <LocationPrompt {...nearest} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
