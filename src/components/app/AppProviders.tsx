import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DependenciesContext } from '@/hooks/useServices';
import type { Services } from '@/lib/device/Services';
import { getRepositories } from '@/lib/groups/getRepositories';
import { DialogHost } from '@/ui/dialog';
import { ThemeProvider } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';

import { ErrorBoundary } from './ErrorBoundary';

function createQueryClient(): QueryClient {
  // Repositories read SQLite first and do their own retries. Nothing stays in memory after its
  // screen closes, which keeps matches and wish lists out of the cache.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [dependencies] = useState(() => ({ services, repositories: getRepositories(services) }));
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <DependenciesContext value={dependencies}>
              <QueryClientProvider client={queryClient}>
                <ErrorBoundary>
                  {children}
                  <ToastHost />
                  <DialogHost />
                </ErrorBoundary>
              </QueryClientProvider>
            </DependenciesContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
