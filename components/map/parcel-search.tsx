import type { Parcel } from '@windrow/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomSheet,
  Icon,
  RecordList,
  TextBox,
  Touchable,
  Typography,
} from '@/components/design-system';
import { ParcelRow } from '@/components/parcels/parcel-row';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import { createStyleHook } from '@/contexts/theme-context';
import { useParcelList } from '@/hooks/use-parcels';
import { usePermission } from '@/hooks/use-permission';
import type { MapFilter } from '@/stores/map-filter-store';

interface ParcelSearchProps {
  jobFilter: MapFilter;
  onSelect(parcel: Parcel): void;
}

export function ParcelResults({
  searchText,
  jobFilter,
  header,
  onSelect,
}: ParcelSearchProps & { searchText: string; header?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const canAddParcel = usePermission('manage_parcels');
  return (
    <RecordList
      list={useParcelList({ searchText, status: 'active', jobFilter })}
      header={header}
      isFiltered={searchText !== ''}
      emptyState={{
        icon: 'vector-polygon',
        title: t(canAddParcel ? 'records.empty.parcels' : 'map.emptyReadOnly'),
      }}
      renderItem={(parcel) => <ParcelRow parcel={parcel} onPress={() => onSelect(parcel)} />}
    />
  );
}

/** A search field that opens a full-height sheet, so that results stay above the keyboard. */
export function ParcelSearch({ jobFilter, onSelect }: ParcelSearchProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  /** Null while the sheet is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  return (
    <>
      <Touchable
        aria-label={t('map.search')}
        style={styles.field}
        onPress={() => setSearchText('')}
      >
        <Icon name="search" />
        <Typography tone="muted" numberOfLines={1}>
          {t('map.search')}
        </Typography>
      </Touchable>
      {searchText !== null && (
        <BottomSheet
          containsList
          title={t('map.search')}
          subtitle={t('map.searchHint')}
          onClose={() => setSearchText(null)}
        >
          <View style={styles.input}>
            <TextBox
              autoFocus
              autoCorrect={false}
              kind="muted"
              icon="search"
              aria-label={t('common.search')}
              placeholder={t('common.search')}
              returnKeyType="search"
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          <ParcelResults
            searchText={searchText}
            jobFilter={jobFilter}
            onSelect={(parcel) => {
              setSearchText(null);
              onSelect(parcel);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    backgroundColor: colors.mutedSurface,
    borderRadius: RADII.pill,
  },
  input: { paddingHorizontal: SPACING.lg },
}));
