import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '@/components/services-context';
import type { Services } from '@/lib/services';

const routes = require.context('./app', true, /\.tsx?$/);

type RootProps = { services: Services };

export function Root({ services }: RootProps) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
