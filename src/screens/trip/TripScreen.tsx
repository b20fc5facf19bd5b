import { useCallback } from 'react';
import { UnplannedTripScreen } from '../../components';
import { getTripSummary } from '../../domain';
import { useNetwork } from '../../hooks/useNetwork';
import { useTimedValue } from '../../hooks/useTimedValue';
import type { ScreenProps } from '../../navigation/types';
import { PlannedTripView } from './PlannedTripView';
import { toSummaryRequest } from './toSummaryRequest';

/** Trip result. It follows the clock until the rider picks a journey, which the route then pins. */
export function TripScreen({ navigation, route: { params } }: ScreenProps<'Trip'>) {
  const network = useNetwork();
  const summary = useTimedValue(
    useCallback(now => getTripSummary(network, toSummaryRequest(params), now), [network, params]),
  );

  if (summary.status !== 'planned') {
    return <UnplannedTripScreen reason={summary} />;
  }
  return (
    <PlannedTripView
      request={toSummaryRequest(params)}
      summary={summary}
      onSelect={({ departAt, routeIndex }) => navigation.setParams({ departAt, routeIndex })}
      onShowNext={() =>
        navigation.replaceParams({ originId: params.originId, destinationId: params.destinationId })
      }
    />
  );
}
