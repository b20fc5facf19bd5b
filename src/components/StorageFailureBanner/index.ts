export * from './StorageFailureBanner';
