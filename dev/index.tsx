import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '@/app/App';

import { ControlPanel } from './panel/ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import { preparePreview } from './preparePreview';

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
