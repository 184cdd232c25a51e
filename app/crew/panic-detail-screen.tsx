import type { ReactElement } from 'react';

import { QueryView } from '@/components/design-system';
import { RecipientView } from '@/components/panic/recipient-view';
import { SenderView } from '@/components/panic/sender-view';
import { useSession } from '@/contexts/session-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { usePanicDetail } from '@/hooks/use-panics';

export function PanicDetailScreen({ route }: ScreenProps<'PanicDetail'>): ReactElement {
  const { memberId } = useSession();
  return (
    <QueryView result={usePanicDetail(route.params.id)}>
      {(panic) =>
        panic.memberId === memberId ? <SenderView panic={panic} /> : <RecipientView panic={panic} />
      }
    </QueryView>
  );
}
