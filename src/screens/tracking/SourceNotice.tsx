import { useTranslation } from 'react-i18next';
import { Callout } from '../../components';
import { useTrackingValue, type SessionProps } from './useTrackingSession';

interface SourceNoticeProps extends SessionProps {
  onChooseNextStation: () => void;
}

/** Says that the position is an estimate, or that it comes from the phone. */
export function SourceNotice({ session, onChooseNextStation }: SourceNoticeProps) {
  const { t } = useTranslation();
  const { source, hasArrived, isFollowingPhone } = useTrackingValue(session, state => ({
    source: state.view.source,
    hasArrived: state.view.phase === 'arrived',
    isFollowingPhone: state.isFollowingPhone,
  }));

  if (source === 'timetable' && isFollowingPhone) {
    return (
      <Callout
        icon="crosshairs-question"
        title={t('ride.tracking.searching')}
        body={t('ride.tracking.unavailable')}
        action={{ label: t('ride.nextStation.choose'), onPress: onChooseNextStation }}
      />
    );
  }
  if (source === 'timetable') {
    return <Callout icon="access-point-off" body={t('ride.tracking.unavailable')} />;
  }
  if (isFollowingPhone && !hasArrived) {
    const messageKey = source === 'location' ? 'following' : 'alsoFollowing';
    return <Callout icon="crosshairs-gps" body={t(`ride.tracking.${messageKey}`)} />;
  }
  return null;
}
