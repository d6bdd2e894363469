import * as components from '../../dev/services/memory/components';
import { createMemoryServices } from '../../dev/services/memory/createMemoryServices';
import { createFakePushService } from '../../dev/services/pushService';

/** createMemoryServices, plus the components and the push service that `App` needs. */
export function createTestServices({ usesSocket = true, ...options } = {}) {
  const { services, controls } = createMemoryServices(options);
  const pushService = createFakePushService({
    config: services.config,
    usesSocket,
  });
  return { services: { ...services, ...components, pushService }, controls };
}
