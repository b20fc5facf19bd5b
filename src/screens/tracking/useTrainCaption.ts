import { useTranslation } from 'react-i18next';
import type { RideLeg } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { joinCaption } from '../../i18n';

/** Returns a function that names a train's direction and platform. */
export function useTrainCaption() {
  const { t } = useTranslation();
  const { getStationName } = useNames();
  return ({ terminusId, platform }: Pick<RideLeg, 'terminusId' | 'platform'>) =>
    joinCaption(t, [
      t('ride.towards', { station: getStationName(terminusId) }),
      platform !== '' && t('common.platform', { platform }),
    ]);
}
