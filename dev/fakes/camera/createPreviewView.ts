import { createElement, lazy, Suspense, useSyncExternalStore, type ComponentType } from 'react';

import type { Subscribe } from '@/utils/emitter';

/** Loaded on first use, because the headless simulation runs where React Native cannot load. */
const ScenePreview = lazy(() => import('./ScenePreview'));

/** A component that draws the SVG markup from `getMarkup`, or nothing while that is null. */
export function createPreviewView(
  subscribe: Subscribe<void>,
  getMarkup: () => string | null
): ComponentType {
  return function FakePreview() {
    const markup = useSyncExternalStore(subscribe, getMarkup);
    if (markup === null) return null;
    return createElement(Suspense, null, createElement(ScenePreview, { markup }));
  };
}
