export * from './MetricGroup';
