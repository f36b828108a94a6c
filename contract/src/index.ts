export * from './auth';
export * from './errors';
export * from './fields';
export * from './metrics';
export * from './profile';
export * from './records';
export * from './sync';
