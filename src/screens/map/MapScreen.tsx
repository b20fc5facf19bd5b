import { Screen } from '../../components';

export function MapScreen() {
  return <Screen title="MapScreen">{null}</Screen>;
}
