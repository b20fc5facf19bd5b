export * from './StationStopRow';
