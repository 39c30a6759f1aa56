import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppTheme } from '@/components/app/AppTheme';
import { DatabaseLoader } from '@/components/app/DatabaseLoader';
import { CostSettingsProvider } from '@/contexts/CostSettingsContext';
import { ExtraScreenContext, type ExtraScreen } from '@/contexts/ExtraScreenContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { StockAlertsProvider } from '@/contexts/StockAlertsContext';
import { SyncProvider } from '@/contexts/SyncContext';
import { TodayProvider } from '@/contexts/TodayContext';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { AppServices } from '@/services/AppServices';
import { AppStoresContext, loadAppStores, type AppStores } from '@/store/AppStores';

export interface AppProps {
  services: AppServices;
  /** Replaces the system font. */
  fontFamily?: string;
  extraScreen?: ExtraScreen;
}

function createQueryClient(): QueryClient {
  // React Query would otherwise pause while offline, and the logbook needs no network.
  const defaults = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: defaults, mutations: defaults } });
}

export function App({ services, fontFamily, extraScreen }: AppProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [stores, setStores] = useState<AppStores | null>(null);

  useEffect(() => {
    void loadAppStores(services.preferenceStorage).then(setStores);
  }, [services.preferenceStorage]);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (stores === null) {
    return null;
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <AppStoresContext value={stores}>
            <ExtraScreenContext value={extraScreen}>
              <QueryClientProvider client={queryClient}>
                <AppTheme fontFamily={fontFamily}>
                  <DatabaseLoader>
                    <SyncProvider>
                      <TodayProvider>
                        <CostSettingsProvider>
                          <StockAlertsProvider>
                            <AppNavigator />
                          </StockAlertsProvider>
                        </CostSettingsProvider>
                      </TodayProvider>
                    </SyncProvider>
                  </DatabaseLoader>
                </AppTheme>
              </QueryClientProvider>
            </ExtraScreenContext>
          </AppStoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
