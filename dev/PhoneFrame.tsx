import './preview.css';

import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';

import { App } from '../src/App';
import type { Preview } from './scenarios/Scenario';

/** Shows the app at phone width, and mounts it anew where a phone would reload it. */
export function PhoneFrame({ services, fakes: { layoutDirection } }: Preview): ReactElement {
  const direction = useSyncExternalStore(
    layoutDirection.addReloadListener,
    () => layoutDirection.direction,
  );
  return (
    <View key={direction} id="phone" {...{ dir: direction }}>
      <App services={services} />
    </View>
  );
}
