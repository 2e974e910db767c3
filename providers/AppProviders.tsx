import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Services } from '../services/services';
import { NowProvider } from './NowProvider';
import { ServicesContext } from './services';
import { ToastProvider } from './ToastProvider';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Data changes only through this app's mutations, which invalidate it. The default network mode
      // would pause database queries while offline.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <NowProvider>
          <ToastProvider>{children}</ToastProvider>
        </NowProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
