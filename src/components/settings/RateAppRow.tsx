import type { ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { rateApp } from '@/lib/device/reviewRequests';
import { IconCircle } from '@/ui/IconCircle';
import { Row } from '@/ui/Row';
import { showToast } from '@/ui/toast';

function showStoreError(): void {
  showToast({ message: 'The store couldn’t be opened. Try again later.', isError: true });
}

export function RateAppRow(): ReactElement {
  const services = useServices();
  const { storeUrl } = services.reviewPrompt;

  // The OS may suppress its prompt without reporting that, so the app always responds too.
  function showPromptToast(): void {
    if (storeUrl === null) {
      return showToast({ message: 'Thank you! If no prompt appeared, try again another day.' });
    }
    showToast({
      message: 'No prompt appeared?',
      action: {
        label: 'Open store',
        onPress: () => void services.systemLinks.openUrl(storeUrl).catch(showStoreError),
      },
    });
  }

  const { run, isPending } = useAction(async () => {
    const result = await rateApp(services);
    if (result === 'prompt') showPromptToast();
    if (result === 'unavailable') {
      showToast({ message: 'Thank you! Rating isn’t available on this phone right now.' });
    }
  }, showStoreError);

  return (
    <Row
      title="Rate the app"
      subtitle="It helps other groups find us"
      leading={<IconCircle icon="star-outline" tone="warning" />}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => void run()}
    />
  );
}
