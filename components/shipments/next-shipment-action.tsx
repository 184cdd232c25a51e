import {
  canDriveShipment,
  canRepeatShipment,
  getBillableQty,
  isShipmentVoid,
  type Member,
} from '@windrow/domain';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';
import { SlideToConfirm } from '@/components/design-system/slide-to-confirm';
import { useServices } from '@/contexts/services-context';
import { useFormatter, useMembership } from '@/contexts/session-context';
import { useAppNavigation, useLinks } from '@/hooks/use-app-navigation';
import { useMutationAction } from '@/hooks/use-mutations';
import { joinDetails } from '@/lib/formatter';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';

type ShipmentAction = 'start' | 'weigh' | 'deliver' | 'repeat';

/** Returns the main action that `member` can take on `shipment`, if any. */
export function getNextAction(member: Member, shipment: ShipmentItem): ShipmentAction | null {
  if (isShipmentVoid(shipment)) return null;
  if (shipment.state === 'delivered') return canRepeatShipment(member, shipment) ? 'repeat' : null;
  if (!canDriveShipment(member, shipment)) return null;
  if (shipment.state === 'loaded') return 'start';
  const needsWeighing =
    shipment.destType === 'customer' && !getBillableQty(shipment, shipment.product.unit);
  return needsWeighing ? 'weigh' : 'deliver';
}

function DeliverySlider({ id, onActivate }: { id: string; onActivate(): void }): ReactElement {
  const { t } = useTranslation();
  const { triggerHaptic } = useServices();
  const navigation = useAppNavigation();
  const runMutation = useMutationAction();
  // The iOS back gesture has the same start and direction as the slide.
  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  async function deliverShipment(): Promise<void> {
    if (await runMutation('deliverShipment', { id })) triggerHaptic('success');
  }

  return (
    <SlideToConfirm
      label={t('shipments.slideToDeliver')}
      accessibilityLabel={t('shipments.deliverShipment')}
      onConfirm={deliverShipment}
      onActivate={onActivate}
    />
  );
}

/** `isCompact` gives a small button for a list. Otherwise delivery is a slide. */
export function NextShipmentAction({
  shipment,
  isCompact,
}: {
  shipment: ShipmentItem;
  isCompact?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const runMutation = useMutationAction();
  const action = getNextAction(useMembership().member, shipment);
  if (!action) return null;

  const { id, plate, qty, product, destName } = shipment;
  const confirmation = {
    title: t('shipments.deliveryQuestion.title'),
    message: joinDetails(plate, formatter.formatQuantity(qty, product.unit), destName),
    confirmLabel: t('shipments.deliveryQuestion.confirm'),
  };
  const buttons = {
    start: {
      label: t('shipments.startShipment'),
      onPress: () => runMutation('startShipment', { id }),
    },
    weigh: { label: t('shipments.weighing.action'), onPress: getLink('WeighingForm', { id }) },
    deliver: {
      label: t('shipments.deliverShipment'),
      onPress: () => runMutation('deliverShipment', { id }, { confirmation }),
    },
    repeat: { label: t('shipments.repeat.action'), onPress: getLink('RepeatShipment', { id }) },
  };
  if (isCompact) return <Button kind="outline" size="small" {...buttons[action]} />;
  if (action === 'deliver') return <DeliverySlider id={id} onActivate={buttons.deliver.onPress} />;
  return <Button size="large" {...buttons[action]} />;
}
