import { Screen } from '../../components';

export function TripScreen() {
  return <Screen title="TripScreen">{null}</Screen>;
}
