import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { ApiContext } from '../../api/ApiContext';
import { usePlatform } from '../../platform/PlatformContext';
import { startServices, type Services } from './startServices';

/** Renders `children` once storage has loaded. A storage failure reaches the crash screen. */
export function ServicesProvider({ children }: { children: ReactNode }): ReactElement | null {
  const platform = usePlatform();
  const [services, setServices] = useState<Services | null>(null);
  const [startError, setStartError] = useState<unknown>(null);

  useEffect(() => {
    startServices(platform).then(setServices, setStartError);
  }, [platform]);
  useEffect(() => () => services?.queryClient.clear(), [services]);

  if (startError) {
    throw startError;
  }
  return (
    services && (
      <ApiContext value={services.api}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </ApiContext>
    )
  );
}
