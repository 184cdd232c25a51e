import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from '@/components/design-system';

import { PanicButton } from './panic-button';

/** The content of a footer: Panic beside the screen's main action. */
export function PanicActionRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="lg">
      <PanicButton />
      <Column isFlexible>{children}</Column>
    </Row>
  );
}
