export * from './StationMap';
