export type * from './networkSchema';
