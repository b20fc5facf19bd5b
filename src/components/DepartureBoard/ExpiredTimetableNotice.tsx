import { useTranslation } from 'react-i18next';
import { isTimetableExpired } from '../../domain';
import { useNetwork } from '../../hooks/useNetwork';
import { useTimedValue } from '../../hooks/useTimedValue';
import { Callout } from '../Callout';

/** Renders nothing until the timetable has passed its end date. */
export function ExpiredTimetableNotice() {
  const { t } = useTranslation();
  const network = useNetwork();
  const isExpired = useTimedValue(now => isTimetableExpired(network, now));
  return (
    isExpired && <Callout tone="warning" icon="calendar-alert" body={t('common.board.expired')} />
  );
}
