export * from './MetroMap';
