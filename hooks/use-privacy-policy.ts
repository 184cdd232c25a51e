import { useServices } from '@/contexts/services-context';

import { useAction } from './use-action';
import { useSetting } from './use-settings';

/** Returns a function that opens the server's privacy policy in the browser. */
export function usePrivacyPolicy(): () => Promise<boolean> {
  const { httpClient, openUrl } = useServices();
  const [language] = useSetting('language');
  const runAction = useAction();
  return () =>
    runAction(() => openUrl(httpClient.getUri({ url: '/privacy', params: { lang: language } })));
}
