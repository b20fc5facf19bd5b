export * from './BuildStatusLabel';
