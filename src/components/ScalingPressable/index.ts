export * from './ScalingPressable';
