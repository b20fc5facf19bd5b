export * from './UnplannedTripScreen';
