import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, LineBadgeGroup, ListRow, TextSpan } from '../../components';
import { getStationLines, type Station, type StationMatch } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { formatDistance, getScript, joinCaption, joinLabel } from '../../i18n';

interface SearchResultRowProps {
  match: StationMatch;
  query: string;
  onSelect: (station: Station) => void;
}

/** Colours `query` in `text`. Other scripts stay whole, since a span would break their shaping. */
function highlightQuery(text: string, query: string): ReactNode {
  const start = query ? text.toLowerCase().indexOf(query.toLowerCase()) : -1;
  if (start < 0 || getScript(text) !== 'latin') {
    return text;
  }
  const end = start + query.length;
  return [
    text.slice(0, start),
    <TextSpan key="match" color="accent">
      {text.slice(start, end)}
    </TextSpan>,
    text.slice(end),
  ];
}

export const SearchResultRow = memo(function SearchResultRowContent({
  match,
  query,
  onSelect,
}: SearchResultRowProps) {
  const { t } = useTranslation();
  const { getStationName, getLineName, getPlaceName } = useNames();
  const { station, place, matchedText } = match;
  const lines = getStationLines(useNetwork(), station.id);
  const name = getStationName(station.id);

  function getSubtitle(): string | null {
    if (station.status !== 'open') {
      return joinCaption(t, [
        t('common.phase', { number: station.phase }),
        t(`common.status.${station.status}`),
      ]);
    }
    if (place) {
      const values = {
        place: getPlaceName(place.place),
        distance: formatDistance(t, place.distanceKm, 2),
      };
      return t(`planner.search.${place.isBeyondReach ? 'beyondReach' : 'distanceFrom'}`, values);
    }
    return [matchedText, station.nameEn, station.nameTe].find(text => text !== name) ?? null;
  }

  const subtitle = getSubtitle();
  return (
    <ListRow
      aria-label={joinLabel([name, ...lines.map(line => getLineName(line.id)), subtitle])}
      leading={
        station.status === 'open' ? (
          <LineBadgeGroup lines={lines} isStacked />
        ) : (
          <IconTile
            tone="neutral"
            icon={station.status === 'construction' ? 'progress-wrench' : 'dots-horizontal'}
          />
        )
      }
      title={highlightQuery(name, query)}
      subtitle={subtitle && highlightQuery(subtitle, query)}
      onPress={() => onSelect(station)}
    />
  );
});
