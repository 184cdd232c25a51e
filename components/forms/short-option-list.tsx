import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ModalSelector from 'react-native-modal-selector';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Typography, type IconName } from '@/components/design-system';
import { RADII, SPACING, TYPOGRAPHY } from '@/constants/design-tokens';
import { createStyleHook } from '@/contexts/theme-context';

import { getOptionLabel, PickerOptionContent, type PickerOption } from './picker-option';

export interface ShortListItem extends PickerOption {
  icon: IconName;
  onSelect(): void;
}

interface ShortOptionListProps {
  title: string;
  items: ShortListItem[];
  onClose(): void;
}

/** A modal list that is open while it is mounted. */
export function ShortOptionList({ title, items, onClose }: ShortOptionListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ModalSelector<ShortListItem>
      visible
      animationType="none"
      data={items}
      keyExtractor={({ id }) => id}
      labelExtractor={getOptionLabel}
      componentExtractor={(item) => <PickerOptionContent option={item} icon={item.icon} />}
      // `onChange` fires twice on iOS. `onModalClose` fires once, with an item or a press event.
      onModalClose={(item?: Partial<ShortListItem>) => {
        onClose();
        item?.onSelect?.();
      }}
      customSelector={<></>}
      header={
        <Typography role="heading" variant="sheetTitle" style={styles.title}>
          {title}
        </Typography>
      }
      listItemAccessible
      cancelButtonAccessible
      // The library hides every option but the first from Android's screen reader.
      passThruProps={{ importantForAccessibility: 'yes' }}
      cancelText={t('common.close')}
      style={styles.anchor}
      overlayStyle={{
        ...styles.overlay,
        paddingTop: top + SPACING.xxxl,
        paddingBottom: bottom + SPACING.lg,
      }}
      optionContainerStyle={styles.options}
      optionStyle={styles.option}
      cancelStyle={styles.cancel}
      cancelTextStyle={styles.cancelText}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  anchor: { position: 'absolute' },
  overlay: {
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.backdrop,
  },
  title: { padding: SPACING.lg, paddingLeft: SPACING.xl, flexShrink: 0 },
  options: {
    padding: 0,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  option: { padding: 0, borderBottomColor: colors.divider },
  cancel: { padding: SPACING.lg, borderRadius: RADII.pill, backgroundColor: colors.surface },
  cancelText: { ...TYPOGRAPHY.bodyStrong, color: colors.text },
}));
