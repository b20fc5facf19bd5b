import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../context/AppContext';
import { getJourneyStation } from '../../domain';
import { useSetting } from '../../hooks/useSetting';
import { getStationName, joinCaption } from '../../i18n';
import type { AlertBannerState, AlertControllerState } from '../../stores/alert/types';
import type { ColorName } from '../../theme';
import type { IconName } from '../Icon';

type Appearance = { icon: IconName } & Record<'background' | 'border' | 'text', ColorName>;

const APPEARANCES = {
  active: { icon: 'bell-ring', background: 'accent', border: 'accent', text: 'onAccent' },
  alight: { icon: 'exit-run', background: 'warningContainer', border: 'warning', text: 'warning' },
  failing: { icon: 'bell-alert', background: 'danger', border: 'danger', text: 'onDanger' },
} satisfies Record<string, Appearance>;

/** Returns the station before the rider's last one, once it is time to get ready. */
function selectPenultimateStation({ alert }: AlertControllerState) {
  if (alert?.state !== 'approaching' && alert?.state !== 'fired') {
    return null;
  }
  const { rides } = alert.progress;
  const { stops } = rides[rides.length - 1].leg;
  return getJourneyStation(alert.progress, stops[stops.length - 2].stationId);
}

export function useBannerContent({ destination, alightStation, mode, warning }: AlertBannerState) {
  const { t } = useTranslation();
  const script = useSetting('stationScript');
  const penultimateStation = useStore(useStores().alert.state, selectPenultimateStation);

  if (penultimateStation) {
    return {
      ...APPEARANCES.alight,
      title: t('ride.banner.alight', { station: getStationName(alightStation, script) }),
      caption: t('ride.banner.alightCaption', {
        station: getStationName(penultimateStation, script),
      }),
    };
  }
  const title = t('ride.banner.active', { station: getStationName(destination, script) });
  if (warning === 'notificationsBlocked' || warning === 'notificationFailed') {
    return { ...APPEARANCES.failing, title, caption: t(`ride.banner.warning.${warning}`) };
  }
  const caption = joinCaption(t, [
    t(`ride.banner.mode.${mode}`),
    warning && t(`ride.banner.warning.${warning}`),
  ]);
  return { ...APPEARANCES.active, title, caption };
}
