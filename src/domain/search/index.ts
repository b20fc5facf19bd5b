export { searchStations, type StationMatch } from './searchStations';
