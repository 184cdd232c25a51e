import { hasPermission, type Member, type Permission } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section, SwitchRow } from '@/components/design-system';
import type { AccessChange } from '@/services/staff/access-changes';

const CATEGORIES = ['field', 'transport', 'office'] as const;

/** The key order is the display order. */
const CATEGORY_BY_PERMISSION: Record<Permission, (typeof CATEGORIES)[number]> = {
  log_production: 'field',
  manage_jobs: 'field',
  manage_parcels: 'field',
  manage_seasons: 'field',
  drive_shipments: 'transport',
  repeat_shipments: 'transport',
  manage_shipments: 'transport',
  manage_stock: 'transport',
  view_finance: 'office',
  manage_finance: 'office',
  view_contacts: 'office',
};
const ORDERED_PERMISSIONS = Object.keys(CATEGORY_BY_PERMISSION) as Permission[];

interface PermissionSectionsProps {
  member: Member;
  isDisabled: boolean;
  onChange(change: AccessChange): void;
}

export function PermissionSections({
  member,
  isDisabled,
  onChange,
}: PermissionSectionsProps): ReactElement[] {
  const { t } = useTranslation();
  return CATEGORIES.map((category) => (
    <Section key={category} title={t(`profile.staff.categories.${category}`)}>
      <RowGroup>
        {ORDERED_PERMISSIONS.filter(
          (permission) => CATEGORY_BY_PERMISSION[permission] === category,
        ).map((permission) => (
          <SwitchRow
            key={permission}
            title={t(`profile.staff.permissions.${permission}.title`)}
            description={t(`profile.staff.permissions.${permission}.description`)}
            isOn={hasPermission(member, permission)}
            isDisabled={isDisabled}
            onChange={(isGranted) => onChange({ permission, isGranted })}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}
