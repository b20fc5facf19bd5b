import { useTranslation } from 'react-i18next';
import type { PhaseRoute } from '../../domain';
import { useAreaNames } from '../../hooks/useAreaNames';
import { formatDistance, joinCaption } from '../../i18n';

/** Returns a route's termini, and a caption of its published length and station count. */
export function useRouteText({ fromName, toName, lengthKm, stationCount }: PhaseRoute) {
  const { t } = useTranslation();
  const { getAreaName } = useAreaNames();
  const from = getAreaName(fromName);
  return {
    title: toName === null ? from : t('common.range', { from, to: getAreaName(toName) }),
    caption: joinCaption(t, [
      lengthKm !== null && formatDistance(t, lengthKm, 1),
      stationCount !== null && t('lines.stationCount', { count: stationCount }),
    ]),
  };
}
