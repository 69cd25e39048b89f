import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { enableScreens } from 'react-native-screens';

import { App } from '@/app/App';

import { suppressClickAfterDrag } from './browser/suppressClickAfterDrag';
import { ControlPanel } from './panel/ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import { preparePreview } from './preparePreview';

// On by default on phones. Without it, inactive tabs show through the transparent active one.
enableScreens();
suppressClickAfterDrag();

const servicesPromise = preparePreview();

function Preview() {
  const services = use(servicesPromise);
  return (
    <PhoneFrame panel={<ControlPanel services={services} />}>
      <App services={services} />
    </PhoneFrame>
  );
}

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
