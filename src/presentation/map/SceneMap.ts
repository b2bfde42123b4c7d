import type { ComponentType } from 'react';

/** The map that an entry point hands in. */
export type SceneMapComponent = ComponentType;
