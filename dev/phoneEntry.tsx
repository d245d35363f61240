import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createPhoneServices } from '@/platform/createPhoneServices';

const services = createPhoneServices();

function PhoneRoot() {
  return <App services={services} />;
}

registerRootComponent(PhoneRoot);
