export * from './TripMap';
