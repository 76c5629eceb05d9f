// Pinned to 1.5.0: 1.6.0 crashes Node 20 when it loads.
declare module 'fs-native-extensions' {
  export function tryLock(fd: number): boolean;
}
