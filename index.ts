import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceServices } from '@/lib/adapters';
import { Root } from '@/Root';

const services = createDeviceServices();

registerRootComponent(() => createElement(Root, { services }));
