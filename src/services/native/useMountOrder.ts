import { useState } from 'react';

let mountCount = 0;

function incrementMountCount(): number {
  mountCount += 1;
  return mountCount;
}

/**
 * Returns the `zIndex` for a child of the map. On Android, a child that is inserted before another
 * overwrites its entry, and that one can no longer be removed (react-native-maps#5977). React
 * Native orders native children by `zIndex`, so an increasing value appends every new child.
 */
export function useMountOrder(): number {
  return useState(incrementMountCount)[0];
}
