import { network } from '../../../test/fixtures/network';
import { createStationContent } from './createStationContent';

it('shows only the bus stops of its own station', () => {
  const { features } = createStationContent(network, 'BEG');

  const stopNames = features
    .filter(({ kind }) => kind === 'busStop')
    .map(({ names }) => names.nameEn);

  expect(stopNames).toContain('Greenlands');
  expect(stopNames).not.toContain('Blue Sea Cafe');
});

it('keeps the rail station in view', () => {
  expect(createStationContent(network, 'BEG').focus.points).toContainEqual(
    expect.objectContaining({ name: 'Begumpet' }),
  );
});

it('has no content for a station that is not open', () => {
  const { id } = network.document.stations.find(({ status }) => status === 'planned');

  expect(createStationContent(network, id)).toBeNull();
});
