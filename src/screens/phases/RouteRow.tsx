import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BuildStatusLabel, LineBadge, ListRow, StatusLabel } from '../../components';
import type { PhaseRoute } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { joinLabel } from '../../i18n';
import { useTheme } from '../../theme';
import { RouteDetails } from './RouteDetails';
import { useRouteText } from './useRouteText';

interface RouteRowProps {
  route: PhaseRoute;
  isProposal: boolean;
}

/** A route of a phase. It expands where stations, areas or opening dates are published. */
export function RouteRow({ route, isProposal }: RouteRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getLineName } = useNames();
  const { title, caption } = useRouteText(route);
  const line = useNetwork().document.lines.find(({ id }) => id === route.lineId);
  const [isExpanded, setIsExpanded] = useState(false);
  const statusText = isProposal ? t('phases.proposed') : t(`common.status.${route.status}`);
  const hasDetails = route.stationIds.length + route.viaAreas.length + route.openings.length > 0;

  const statusLabel = isProposal ? (
    <StatusLabel label={statusText} />
  ) : (
    <BuildStatusLabel status={route.status} />
  );
  // At the end of the row, "Under construction" would leave the title too little room.
  const isLabelWide = route.status === 'construction';

  const rowProps = {
    'aria-label': joinLabel([line && getLineName(line.id), title, caption, statusText]),
    leading: line && <LineBadge line={line} />,
    title,
    titleAccessory: isLabelWide && statusLabel,
    subtitle: caption,
    subtitleVariant: 'overline' as const,
    trailing: !isLabelWide && statusLabel,
  };

  if (!hasDetails) {
    return <ListRow {...rowProps} />;
  }
  return (
    <View>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <RouteDetails route={route} color={line?.colorHex ?? colors.textSecondary} />}
    </View>
  );
}
