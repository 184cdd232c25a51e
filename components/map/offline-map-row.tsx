import { useQuery } from '@tanstack/react-query';
import { getPolygonBounds, type Parcel } from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  BottomSheet,
  Button,
  Column,
  ComputedValue,
  Notice,
  ProgressTrack,
  QueryView,
  RecordRow,
  Typography,
} from '@/components/design-system';
import type { Tone } from '@/constants/palettes';
import { useFormatter } from '@/contexts/session-context';
import { useAction } from '@/hooks/use-action';
import {
  MAX_STORAGE_BYTES,
  type DownloadResult,
  type OfflineMap,
} from '@/services/map/offline-map';

const BYTES_PER_MEGABYTE = 1_000_000;
const RESULT_TONES: Record<DownloadResult, Tone> = {
  complete: 'success',
  partial: 'warning',
  cancelled: 'neutral',
  limit_reached: 'warning',
  failed: 'danger',
};

interface OfflineMapProps {
  offlineMap: OfflineMap;
  parcels: Parcel[];
}

function DownloadForm({ offlineMap, parcels }: OfflineMapProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const runAction = useAction();
  const { lastResult } = useStore(offlineMap.store);
  // The question is inline, because iOS cannot present the confirmation sheet over this one.
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const areas = parcels.map(({ geometry }) => getPolygonBounds(geometry));
  const plan = useQuery({
    queryKey: ['offlineMapPlan', areas, lastResult],
    queryFn: () => offlineMap.planDownload(areas),
    gcTime: 0,
    structuralSharing: false,
  });

  function formatSize(sizeBytes: number): string {
    const megabytes = Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10;
    return t('map.offline.megabytes', { value: formatter.formatNumber(megabytes, 1) });
  }

  async function deleteTiles(): Promise<void> {
    await offlineMap.deleteTiles();
    await plan.refetch();
    setIsConfirmingDelete(false);
  }

  if (isConfirmingDelete) {
    return (
      <>
        <Notice tone="warning" text={t('map.offline.deleteWarning')} />
        <Button kind="danger" label={t('common.delete')} onPress={() => runAction(deleteTiles)} />
        <Button
          kind="outline"
          label={t('map.offline.keep')}
          onPress={() => setIsConfirmingDelete(false)}
        />
      </>
    );
  }
  return (
    <QueryView result={plan}>
      {({ missingTiles, estimatedBytes, savedBytes }) => {
        const result =
          missingTiles.length === 0 ? 'complete' : lastResult !== 'complete' && lastResult;
        return (
          <>
            {result && (
              <Notice tone={RESULT_TONES[result]} text={t(`map.offline.results.${result}`)} />
            )}
            <ComputedValue
              tone="neutral"
              label={t('map.offline.savedSize')}
              value={`${formatSize(savedBytes)} / ${formatSize(MAX_STORAGE_BYTES)}`}
            />
            {missingTiles.length > 0 && (
              <>
                <ComputedValue
                  label={t('map.offline.estimate')}
                  value={formatSize(estimatedBytes)}
                />
                {!result && savedBytes + estimatedBytes > MAX_STORAGE_BYTES && (
                  <Notice tone="warning" text={t('map.offline.exceedsLimit')} />
                )}
                <Button
                  icon="download-outline"
                  label={t('map.offline.download')}
                  onPress={() => runAction(() => offlineMap.downloadTiles(missingTiles))}
                />
              </>
            )}
            {savedBytes > 0 && (
              <Button
                kind="dangerTinted"
                label={t('map.offline.delete')}
                onPress={() => setIsConfirmingDelete(true)}
              />
            )}
          </>
        );
      }}
    </QueryView>
  );
}

/** Shows the state of the tile download, and opens the sheet that controls it. */
export function OfflineMapRow({ offlineMap, parcels }: OfflineMapProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { progress, lastResult } = useStore(offlineMap.store);
  const progressText = t('map.offline.progress', { percent: Math.floor((progress ?? 0) * 100) });
  const problem = lastResult !== 'complete' && lastResult;
  const idleText = t(problem ? `map.offline.results.${problem}` : 'map.offline.summary');
  return (
    <>
      <RecordRow
        icon="cloud-download-outline"
        tone={problem ? RESULT_TONES[problem] : 'brand'}
        title={t('map.offline.title')}
        details={[progress === null ? idleText : progressText]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={t('map.offline.title')}
          subtitle={t('map.offline.description')}
          onClose={() => setIsOpen(false)}
        >
          <Column gap="md">
            {progress === null ? (
              <DownloadForm offlineMap={offlineMap} parcels={parcels} />
            ) : (
              <>
                <Typography variant="bodyStrong">{progressText}</Typography>
                <ProgressTrack fraction={progress} label={t('map.offline.title')} />
                <Typography variant="small" tone="muted">
                  {t('map.offline.keepOpen')}
                </Typography>
                <Button
                  kind="outline"
                  label={t('map.offline.cancel')}
                  onPress={() => offlineMap.cancelDownload()}
                />
              </>
            )}
          </Column>
        </BottomSheet>
      )}
    </>
  );
}
