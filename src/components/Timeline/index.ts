export * from './TimelineRow';
