// The releases that ship their own types crash on Node 20.
declare module 'fs-native-extensions' {
  export function tryLock(fileDescriptor: number): boolean;
}
