export * from './BackButton';
export * from './IconButton';
