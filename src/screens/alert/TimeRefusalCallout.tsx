import { useTranslation } from 'react-i18next';
import { Callout } from '../../components';
import type { TimeRefusal } from '../../domain';
import { useTimedValue } from '../../hooks/useTimedValue';
import { formatDay, formatTime } from '../../i18n';

export function TimeRefusalCallout({ refusal }: { refusal: TimeRefusal }) {
  const { t } = useTranslation();
  const body = useTimedValue(now =>
    refusal.reason === 'journeyEnded'
      ? t('ride.refusal.journeyEnded.body', { time: formatTime(refusal.arriveAt) })
      : t('ride.refusal.journeyTooFarAhead.body', {
          time: formatTime(refusal.earliestStartAt),
          day: formatDay(t, refusal.earliestStartAt, now),
        }),
  );
  return (
    <Callout
      tone="warning"
      icon="clock-alert-outline"
      title={t(`ride.refusal.${refusal.reason}.title`)}
      body={body}
    />
  );
}
