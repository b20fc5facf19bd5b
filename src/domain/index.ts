export * from './alert';
export * from './geo';
export * from './network';
export * from './routing';
export * from './search';
export * from './timetable';
export * from './tracking';
