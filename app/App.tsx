import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { ErrorScreen } from '@/components/shared/ErrorScreen';
import { DiaryStorageContext } from '@/hooks/useDiaryStorage';
import { useStartup } from '@/hooks/useStartup';
import type { Services } from '@/services/services';

import { AppContent } from './AppContent';
import { AppProviders } from './AppProviders';

/** Render it inside a `SafeAreaProvider`. */
export function App({ services }: { services: Services }) {
  const { state, retry } = useStartup(services);
  if (state.status === 'loading') return null;

  return (
    <AppProviders services={services}>
      {state.status === 'ready' ? (
        <ErrorBoundary>
          <DiaryStorageContext value={state.storage}>
            <AppContent />
          </DiaryStorageContext>
        </ErrorBoundary>
      ) : (
        <ErrorScreen
          title="Your diary could not be opened"
          message={
            state.isSchemaNewer
              ? 'It was last used with a newer version. Update Hanamaru and try again. Nothing has been changed.'
              : 'Nothing has been deleted. Check that your phone has free space, then try again.'
          }
          onRetry={retry}
        />
      )}
    </AppProviders>
  );
}
